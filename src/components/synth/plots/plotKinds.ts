import type { PlotKind } from "@/domain/course/steps";
import type { ControlId } from "@/domain/synth/patchParams";

/** The first pattern that matches a control's id selects its plot. */
const PLOT_RULES: readonly [pattern: RegExp, kind: PlotKind][] = [
  [/^mod\..*\.amp\.level$/, "level"],
  [/^mod\..*\.filter\./, "filter"],
  [/^mod\..*\.noise\.level$/, "spectrum"],
  [/^mod\..*\.lfo\.rateHz$/, "matrix"],
  [/^mod\./, "scope"],
  [/\.(wavetable|position)$/, "wave"],
  [/^filter\./, "filter"],
  [/^ampEnv\./, "ampEnvelope"],
  [/^filtEnv\./, "filterEnvelope"],
  [/^lfo\./, "lfo"],
  [/^(fx\.delay|fx\.reverb|osc2\.detuneCents|voice\.mode|gainDb)/, "level"],
  [/^(fx\.phaser|sub|noise|voice\.glideSeconds)/, "spectrum"],
];

/** Returns the plot on which turning the control is easiest to see. */
export function getPlotKind(controlId: ControlId | undefined): PlotKind {
  return PLOT_RULES.find(([pattern]) => controlId && pattern.test(controlId))?.[1] ?? "scope";
}
