const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

/** The delay after `attemptCount` unsuccessful attempts. */
export const getRetryDelayMs = (attemptCount) => RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1];
