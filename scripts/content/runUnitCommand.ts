import cluster from "node:cluster";
import { once } from "node:events";

import type { ContentUnit } from "./contentUnits";
import { mapConcurrently } from "./runCommand";

/** A process takes about as long to start as a lesson takes to audit. */
const MIN_UNITS_PER_WORKER = 4;

type UnitCommand<Result> = {
  units: ContentUnit[];
  maxWorkerCount: number;
  /** Must not throw, and must return plain data. */
  processUnit: (unit: ContentUnit) => Result;
  printResults: (results: Result[]) => void;
};

async function processInWorkers<Result>(units: ContentUnit[], workerCount: number): Promise<Result[]> {
  cluster.setupPrimary({ serialization: "advanced" });
  cluster.on("exit", (worker, exitCode, signal) => {
    if (!worker.exitedAfterDisconnect)
      throw new Error(`Worker ${worker.id} exited with ${signal ?? exitCode}`);
  });
  const workers = Array.from({ length: workerCount }, () => cluster.fork());
  await Promise.all(workers.map((worker) => once(worker, "message")));

  const results = await mapConcurrently([...units.keys()], workerCount, async (unitIndex, workerIndex) => {
    const worker = workers[workerIndex]!;
    worker.send(unitIndex);
    const [result] = await once(worker, "message");
    return result as Result;
  });
  cluster.disconnect();
  return results;
}

/** Spreads the units over processes. Each worker runs the calling script again, with the same arguments. */
export async function runUnitCommand<Result>(command: UnitCommand<Result>): Promise<void> {
  const { units, maxWorkerCount, processUnit, printResults } = command;
  if (cluster.isWorker) {
    process.on("message", (unitIndex: number) => process.send?.(processUnit(units[unitIndex]!)));
    process.send?.("ready");
    return;
  }

  const workerCount = Math.min(maxWorkerCount, Math.floor(units.length / MIN_UNITS_PER_WORKER));
  printResults(workerCount > 1 ? await processInWorkers(units, workerCount) : units.map(processUnit));
}
