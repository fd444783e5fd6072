import { parseArgs } from "node:util";

import { auditUnit } from "./auditUnit";
import { formatReport, listFailures } from "./report";
import { listContentUnits } from "../content/contentUnits";
import { parseWorkerCount, runCommand } from "../content/runCommand";
import { runUnitCommand } from "../content/runUnitCommand";
import { selectContent, SELECTION_OPTIONS } from "../content/selection";

runCommand(async () => {
  const { values: options } = parseArgs({ options: { ...SELECTION_OPTIONS, workers: { type: "string" } } });
  await runUnitCommand({
    units: listContentUnits(selectContent(options)),
    maxWorkerCount: parseWorkerCount(options.workers),
    processUnit: auditUnit,
    printResults(results) {
      console.log(formatReport(results));
      if (listFailures(results).length > 0) process.exitCode = 1;
    },
  });
});
