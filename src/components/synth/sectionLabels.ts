import type { SynthSection } from "@/domain/synth/controlDefinition";

export const SECTION_LABELS: Record<SynthSection, string> = {
  osc: "Osc",
  filter: "Filter",
  env: "Env",
  lfo: "LFO",
  mod: "Mod",
  fx: "FX",
};
