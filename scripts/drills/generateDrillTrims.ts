import { createDrillPatch, getTrimKey, listAxes, listVariants } from "@/src/data/drills/drillAxes";
import { createDrillSequence } from "@/src/data/drills/drillSequences";
import { DRILL_SKILLS } from "@/src/data/drills/skills";

import { roundTo, writeJsonFile } from "../content/generatedFiles";
import { sampleCurve } from "../trims/sampleCurve";
import { findTrimGainDb } from "../trims/trimGain";

const OUTPUT_PATH = "content/generated/drillTrims.json";

const gainCurves: Record<string, number[]> = {};
for (const skill of DRILL_SKILLS) {
  for (const variant of listVariants(skill)) {
    const keyShift = variant.trimKeyShift;
    const sequence = createDrillSequence(variant.pattern, skill.rootNote + keyShift);
    for (const axis of listAxes(skill)) {
      const curve = sampleCurve((position) =>
        findTrimGainDb(createDrillPatch({ variant, keyShift, axis, position }), sequence),
      );
      gainCurves[getTrimKey(variant, axis)] = curve.map((gainDb) => roundTo(gainDb, 1));
    }
  }
}
writeJsonFile(OUTPUT_PATH, gainCurves);
console.log(`Wrote ${Object.keys(gainCurves).length} gain curves to ${OUTPUT_PATH}`);
