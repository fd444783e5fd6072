import { availableParallelism } from "node:os";

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs a script's main function. A failure prints its message, with no stack trace, and sets the exit code. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}

/** Reads the `--workers` option. The default is one worker for each core. */
export function parseWorkerCount(option: string | undefined): number {
  const workerCount = option === undefined ? availableParallelism() : Number(option);
  if (!Number.isInteger(workerCount) || workerCount < 1)
    throw new Error(`--workers must be a positive integer, got "${option}"`);
  return workerCount;
}

/** Runs `runJob` on each job, `workerCount` at a time, and returns the results in the order of `jobs`. */
export async function mapConcurrently<Job, Result>(
  jobs: Job[],
  workerCount: number,
  runJob: (job: Job, workerIndex: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const sharedQueue = jobs.entries();
  const runWorker = async (_: unknown, workerIndex: number) => {
    for (const [jobIndex, job] of sharedQueue) results[jobIndex] = await runJob(job, workerIndex);
  };
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return results;
}
