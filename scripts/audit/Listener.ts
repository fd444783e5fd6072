import type { PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";

import { measureBandDifferences } from "./analysis/bandDifference";
import type { ListeningModel } from "./analysis/listeningModels";
import { calculateSpectrograms, type Spectrogram } from "./analysis/melSpectrogram";
import type { BackingProfile } from "./backingProfile";
import { MEASURES, type MeasureId } from "./measures/measures";
import { Probe } from "./measures/probe";
import { measureLoudnessLufs } from "../audio/loudness";
import type { StereoAudio } from "../audio/stereoAudio";
import { renderLoop } from "../content/renderLoop";

/** The app's seed, and one that gives other noise and start phases. */
const APP_SEED = 0;
const ALTERNATE_SEED = 1;

/** Hears patches on one sequence, over one backing track. It renders and analyzes each of them only once. */
export class Listener {
  private readonly cache = new Map<string, unknown>();

  constructor(
    private readonly sequence: Sequence,
    private readonly backingProfile: BackingProfile,
  ) {}

  render(patch: PatchParams, seed = APP_SEED): StereoAudio {
    return this.getCached(["audio", patch, seed], () => renderLoop(patch, this.sequence, seed));
  }

  measureLoudnessLufs(patch: PatchParams): number {
    return this.getCached(["loudness", patch], () => measureLoudnessLufs(this.render(patch)));
  }

  measureQuantity(measureId: MeasureId, patch: PatchParams, model: ListeningModel): number {
    return this.getCached([measureId, patch, model], () =>
      MEASURES[measureId].measure(patch, new Probe(this.sequence, model)),
    );
  }

  /** Returns the audible difference between two patches in each band, in dB. */
  measureDifferences(first: PatchParams, second: PatchParams, model: ListeningModel): number[] {
    return measureBandDifferences(
      this.analyze(first, APP_SEED)[model],
      this.analyze(second, APP_SEED)[model],
      this.backingProfile[model],
    );
  }

  /** Returns how much two renders of one patch differ by chance in each band, in dB. */
  measureChanceDifferences(patch: PatchParams, model: ListeningModel): number[] {
    return this.getCached(["chance", patch, model], () =>
      measureBandDifferences(
        this.analyze(patch, APP_SEED)[model],
        this.analyze(patch, ALTERNATE_SEED)[model],
        this.backingProfile[model],
      ),
    );
  }

  private analyze(patch: PatchParams, seed: number): Record<ListeningModel, Spectrogram> {
    return this.getCached(["spectrograms", patch, seed], () =>
      calculateSpectrograms(this.render(patch, seed)),
    );
  }

  private getCached<Value>(keyParts: unknown[], calculateValue: () => Value): Value {
    const key = JSON.stringify(keyParts);
    if (!this.cache.has(key)) this.cache.set(key, calculateValue());
    return this.cache.get(key) as Value;
  }
}
