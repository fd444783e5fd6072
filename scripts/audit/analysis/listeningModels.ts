import { applyBiquad, createHighPass } from "@/scripts/audio/biquad";
import { mixToMono, type StereoAudio } from "@/scripts/audio/stereoAudio";

export const LISTENING_MODELS = ["full range", "phone speaker"] as const;
export type ListeningModel = (typeof LISTENING_MODELS)[number];

const SPEAKER_CUTOFF_HZ = 400;
/** Two sections with these Q factors make a fourth-order Butterworth filter: 24 dB an octave. */
const BUTTERWORTH_Q_FACTORS = [0.5412, 1.3066];

/** The phone speaker model: mono, through a 24 dB/octave high-pass at 400 Hz. */
export function applyPhoneSpeaker(audio: StereoAudio): Float32Array {
  return BUTTERWORTH_Q_FACTORS.reduce(
    (samples, q) => applyBiquad(samples, createHighPass(SPEAKER_CUTOFF_HZ, audio.sampleRateHz, q)),
    mixToMono(audio),
  );
}

/** The power response of `applyPhoneSpeaker`. Weighting a spectrum with it saves a second transform. */
export function calculateSpeakerPowerGain(frequencyHz: number): number {
  return 1 / (1 + (SPEAKER_CUTOFF_HZ / frequencyHz) ** 8);
}
