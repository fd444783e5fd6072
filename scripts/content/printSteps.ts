// Prints the resolved steps of one lesson or checkpoint as JSON: tsx scripts/content/printSteps.ts m01-l1

import { readTrimFile } from "@/scripts/trims/trimFiles";

import { listContentUnits } from "./contentUnits";
import { selectContent } from "./selection";

const [contentId] = process.argv.slice(2);
const unit = listContentUnits(selectContent({})).find(({ id }) => id === contentId);
if (!unit) throw new Error(`Unknown contentId "${contentId}"`);

console.log(JSON.stringify(unit.resolve(readTrimFile(unit.id)).steps));
