import { SYNTH_LOUDNESS_LUFS } from "@/domain/course/mixLevels";
import type { Step } from "@/domain/course/steps";
import { listStepSounds } from "@/scripts/content/stepSounds";

import { getLoudnessAdvice, MAX_LOUDNESS_DIFFERENCE_LU } from "./loudnessRule";
import { addAdvice, type Finding } from "../check";
import type { Listener } from "../Listener";

/** Where loudness is the subject, the quietest sound is still above the backing track. */
const MAX_SUBJECT_DEVIATION_LU = 8;

/** Checks that every sound plays at the course's loudness, which also finds trims that predate an engine change. */
export function checkCourseLevel(step: Step, listener: Listener): Finding[] {
  const maxDeviationLu = step.isLoudnessSubject ? MAX_SUBJECT_DEVIATION_LU : MAX_LOUDNESS_DIFFERENCE_LU;
  return listStepSounds(step).map(({ label, patch }) => {
    const loudnessLufs = listener.measureLoudnessLufs(patch);
    const finding = {
      isPassed: Math.abs(loudnessLufs - SYNTH_LOUDNESS_LUFS) <= maxDeviationLu,
      message: `${label} plays at ${loudnessLufs.toFixed(1)} LUFS, and must be within ${maxDeviationLu} LU of ${SYNTH_LOUDNESS_LUFS}`,
    };
    return addAdvice(
      finding,
      step.isLoudnessSubject ? "Bring the step's levels closer together" : getLoudnessAdvice([patch]),
    );
  });
}
