/** Settles like `promise`, or rejects after `timeoutMs` with an error that names `operation`. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operation: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operation} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
