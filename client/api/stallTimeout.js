import { REQUEST_TIMEOUT_MS } from "../config/constants";

/**
 * Calls `runTransfer({ signal, restartTimeout })`. That signal aborts with `callerSignal`, and when REQUEST_TIMEOUT_MS
 * pass without a call of `restartTimeout(extraMs?)`. A limit on the total time would fail every slow connection.
 */
export async function runWithStallTimeout(runTransfer, callerSignal) {
  const abortController = new AbortController();
  const abortTransfer = () => abortController.abort();
  let timer;
  let isSettled = false;

  function restartTimeout(extraMs = 0) {
    clearTimeout(timer);
    if (!isSettled) timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS + extraMs);
  }

  if (callerSignal?.aborted) abortTransfer();
  callerSignal?.addEventListener("abort", abortTransfer);
  restartTimeout();
  try {
    return await runTransfer({ signal: abortController.signal, restartTimeout });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    callerSignal?.removeEventListener("abort", abortTransfer);
  }
}
