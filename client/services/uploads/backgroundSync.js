// Android ends a background task after ten minutes.
const MAX_DURATION_MS = 9 * 60_000;
const POLL_INTERVAL_MS = 1_000;

/** The background task. It resolves when nothing more can be stamped or sent; the system then suspends the app. */
export async function runBackgroundSync(session) {
  await session.restore();
  const { status, userServices } = session.store.getState();
  if (status !== "signedIn") return;

  const { capturePipeline, editQueue, uploadWorker } = userServices;
  editQueue.retryAllEdits();
  uploadWorker.resumeUploads();

  const isIdle = () => [capturePipeline, editQueue, uploadWorker].every((service) => service.isIdle());
  const deadlineMs = Date.now() + MAX_DURATION_MS;
  // An app that was suspended offline is idle until it learns of the connection, so the first check waits too.
  do {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  } while (Date.now() < deadlineMs && !isIdle());
}
