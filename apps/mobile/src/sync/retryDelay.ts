const INITIAL_DELAY_MILLISECONDS = 500;
const MAX_DELAY_MILLISECONDS = 15_000;

/** Exponential backoff. The jitter keeps phones from reconnecting together after a server restart. */
export function getRetryDelay(failureCount: number): number {
  const delay = Math.min(MAX_DELAY_MILLISECONDS, INITIAL_DELAY_MILLISECONDS * 2 ** failureCount);
  return delay * (0.5 + Math.random() / 2);
}
