import type { LabeledSound, Step } from "@/domain/course/steps";
import { convertGainToDb, measurePeak } from "@/scripts/audio/levels";
import type { StereoAudio } from "@/scripts/audio/stereoAudio";
import { listStepSounds } from "@/scripts/content/stepSounds";

import { listNearMisses } from "./nearMisses";
import { applyPhoneSpeaker } from "../analysis/listeningModels";
import { addSubject, type Finding } from "../check";
import type { Listener } from "../Listener";

const MAX_PEAK_DBFS = -1;
const SILENT_PEAK_DBFS = -50;

function checkPeak({ left, right }: StereoAudio): Finding {
  const peakDbfs = convertGainToDb(Math.max(measurePeak(left), measurePeak(right)));
  return {
    isPassed: peakDbfs <= MAX_PEAK_DBFS,
    message: `peaks at ${peakDbfs.toFixed(2)} dBFS, at most ${MAX_PEAK_DBFS}`,
  };
}

/** What is silent at full range is also silent on the speaker. */
function checkSilence(audio: StereoAudio): Finding {
  const peakDbfs = convertGainToDb(measurePeak(applyPhoneSpeaker(audio)));
  return {
    isPassed: peakDbfs > SILENT_PEAK_DBFS,
    message: `peaks at ${peakDbfs.toFixed(1)} dBFS (phone speaker), and is silent at ${SILENT_PEAK_DBFS}`,
  };
}

/** Rule 6: it is safe. */
export function checkSafety(step: Step, listener: Listener): Finding[] {
  const sounds = listStepSounds(step);
  const misses =
    step.kind === "patchMatch"
      ? step.gradedControls.flatMap((controlId) => listNearMisses(step, controlId))
      : [];
  const checkSounds = (items: LabeledSound[], checkAudio: typeof checkPeak) =>
    items.map(({ label, patch }) => addSubject(label, checkAudio(listener.render(patch))));
  return [...checkSounds(sounds, checkSilence), ...checkSounds([...sounds, ...misses], checkPeak)];
}
