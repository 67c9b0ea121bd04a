const DELAYS_BY_FAILURE_COUNT_MS = new Map([
  [1, 5_000],
  [2, 30_000],
  [3, 120_000],
]);

/** Returns the time of the next attempt in epoch milliseconds, or Infinity when the retries are used up. */
export function getNextAttemptTime(failureCount: number): number {
  return Date.now() + (DELAYS_BY_FAILURE_COUNT_MS.get(failureCount) ?? Infinity);
}
