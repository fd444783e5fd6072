import { createEnvelopeCurve, sampleSine } from "@/src/components/ui/line-art/curves";
import type { Drawing } from "@/src/components/ui/line-art/drawing";
import { DRAWINGS, getModuleDrawing } from "@/src/components/ui/line-art/drawings";
import type { DrillSkill } from "@/src/data/drills/skillTypes";

/** For the skills that their module's drawing does not describe. */
const SKILL_DRAWINGS: Record<string, Drawing> = {
  attack: [createEnvelopeCurve({ attackEndX: 0.6, sustain: 1, releaseStartX: 1 })],
  release: [(x) => 2 * Math.exp(5 * Math.min(0, 0.3 - x)) - 1],
  lfoRate: [(x) => 0.8 * sampleSine(x + 3 * x * x)],
  effects: DRAWINGS.chorus,
};

export function getSkillDrawing({ id, moduleId }: DrillSkill): Drawing {
  return SKILL_DRAWINGS[id] ?? getModuleDrawing(moduleId);
}
