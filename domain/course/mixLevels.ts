// Integrated loudness (ITU-R BS.1770) of each part of the mix. The levels are in the trims and the audio files, so
// the app plays every part at unity gain, except while it ducks them under narration. The course audit assumes this.

/** Every sound of a lesson, checkpoint or Daily Patch, on its own sequence. It leaves headroom for short plucks. */
export const SYNTH_LOUDNESS_LUFS = -20;

export const BACKING_LOUDNESS_LUFS = -29;

export const NARRATION_LOUDNESS_LUFS = -16;
