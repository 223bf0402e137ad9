// Android ends a background task after ten minutes.
const MAX_DURATION_MS = 9 * 60_000;
const POLL_INTERVAL_MS = 500;

/** The background task. It resolves when nothing more can be stamped or sent; the system then suspends the app. */
export async function runBackgroundSync(session) {
  await session.restore();
  const { status, userServices } = session.store.getState();
  if (status !== "signedIn") return;

  const { capturePipeline, editQueue, uploadWorker } = userServices;
  editQueue.retryAllEdits();
  uploadWorker.resumeUploads();

  const deadlineMs = Date.now() + MAX_DURATION_MS;
  while (Date.now() < deadlineMs && ![capturePipeline, editQueue, uploadWorker].every((service) => service.isIdle())) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
