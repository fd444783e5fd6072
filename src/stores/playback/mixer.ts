import { clamp } from "@/domain/math";

const DUCKING_DB = -10;
/** A track's volume has no ramp of its own, so ducking moves in steps that are too small to hear as a jump. */
const RAMP_STEP_DB = 1;
const RAMP_INTERVAL_MS = 25;

/** Linear gains in [0, 1]. */
export type MixVolumes = { narrationVolume: number; backingVolume: number };

export type MixLevels = MixVolumes & { synthGainDb: number };

/** Combines the learner's volumes with the ducking of the synth and the backing track under narration. */
export function createMixer(applyLevels: (levels: MixLevels) => void) {
  let volumes: MixVolumes = { narrationVolume: 1, backingVolume: 1 };
  let duckingDb = 0;
  let rampTimer: ReturnType<typeof setTimeout> | undefined;

  function applyMix() {
    applyLevels({
      synthGainDb: duckingDb,
      backingVolume: volumes.backingVolume * 10 ** (duckingDb / 20),
      narrationVolume: volumes.narrationVolume,
    });
  }

  function rampDucking(targetDb: number) {
    clearTimeout(rampTimer);
    if (duckingDb === targetDb) return;
    duckingDb += clamp(targetDb - duckingDb, -RAMP_STEP_DB, RAMP_STEP_DB);
    applyMix();
    rampTimer = setTimeout(() => rampDucking(targetDb), RAMP_INTERVAL_MS);
  }

  return {
    applyMix,
    setVolumes(newVolumes: MixVolumes) {
      volumes = newVolumes;
      applyMix();
    },
    setDucking: (isDucked: boolean) => rampDucking(isDucked ? DUCKING_DB : 0),
    resetDucking() {
      clearTimeout(rampTimer);
      duckingDb = 0;
    },
  };
}
