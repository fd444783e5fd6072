import type { ListeningModel } from "./analysis/listeningModels";
import { calculateSpectrograms, type Spectrogram } from "./analysis/melSpectrogram";
import { convertPowerToDb } from "./analysis/power";
import type { StereoAudio } from "../audio/stereoAudio";
import { roundTo, writeJsonFile } from "../content/generatedFiles";
import { readJsonFile } from "../content/readContent";

/** The mean level of a backing track in each mel band, in dB. It spares the audit an MP3 decoder. */
export type BackingProfile = Record<ListeningModel, number[]>;

function measureMeanLevels(spectrogram: Spectrogram): number[] {
  return spectrogram.map((band) =>
    roundTo(convertPowerToDb(band.reduce((sum, power) => sum + power) / band.length), 1),
  );
}

export function measureBackingProfile(audio: StereoAudio): BackingProfile {
  const spectrograms = calculateSpectrograms(audio);
  return {
    "full range": measureMeanLevels(spectrograms["full range"]),
    "phone speaker": measureMeanLevels(spectrograms["phone speaker"]),
  };
}

function getProfilePath(backingId: string): string {
  return `content/generated/backing-levels/${backingId}.json`;
}

/** `audio` is the mastered track, at the level at which the app plays it. */
export function writeBackingProfile(backingId: string, audio: StereoAudio): void {
  writeJsonFile(getProfilePath(backingId), measureBackingProfile(audio));
}

export function readBackingProfile(backingId: string): BackingProfile {
  return readJsonFile(getProfilePath(backingId)) as BackingProfile;
}
