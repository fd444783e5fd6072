import { getFactoryPresets } from "@/src/data/factoryPresets";

import { writeJsonFile } from "../content/generatedFiles";
import { readSequence } from "../content/readContent";
import { findTrimGainDb } from "../trims/trimGain";

const OUTPUT_PATH = "content/generated/factoryTrims.json";

const entries = getFactoryPresets().map(({ id, params, sequenceId }) => [
  id,
  findTrimGainDb(params, readSequence(sequenceId)),
]);
writeJsonFile(OUTPUT_PATH, Object.fromEntries(entries));
console.log(`Wrote ${OUTPUT_PATH}`);
