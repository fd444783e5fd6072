import { parseArgs } from "node:util";

import { getTrimPath, readTrimFile, updateTrims } from "./trimFiles";
import { listContentUnits, type ContentUnit } from "../content/contentUnits";
import { writeJsonFile } from "../content/generatedFiles";
import { getErrorMessage, parseWorkerCount, runCommand } from "../content/runCommand";
import { runUnitCommand } from "../content/runUnitCommand";
import { selectContent, SELECTION_OPTIONS } from "../content/selection";

const OPTIONS = { ...SELECTION_OPTIONS, workers: { type: "string" }, force: { type: "boolean" } } as const;

/** Returns the errors of a unit that cannot be read, so that one malformed file does not stop the others. */
function writeUnitTrims(unit: ContentUnit, isForced: boolean): string[] {
  try {
    const trims = updateTrims(unit.resolve({}).steps, isForced ? {} : readTrimFile(unit.id));
    writeJsonFile(getTrimPath(unit.id), trims);
    return [];
  } catch (error) {
    return [getErrorMessage(error)];
  }
}

runCommand(async () => {
  const { values: options } = parseArgs({ options: OPTIONS });
  await runUnitCommand({
    units: listContentUnits(selectContent(options)),
    maxWorkerCount: parseWorkerCount(options.workers),
    processUnit: (unit) => writeUnitTrims(unit, options.force ?? false),
    printResults(unitErrors) {
      const currentCount = unitErrors.filter((errors) => errors.length === 0).length;
      console.log(`${currentCount} of ${unitErrors.length} trim files are current.`);
      if (currentCount < unitErrors.length) throw new Error(unitErrors.flat().join("\n"));
    },
  });
});
