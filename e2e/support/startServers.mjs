import { once } from "node:events";
import { createServer } from "node:http";

import serveDirectory from "sirv";

import { buildBrowserPreview, PREVIEW_BUILD_DIRECTORY } from "../../dev/scripts/browserPreview.mjs";
import { startTestServer } from "../../dev/scripts/testServer.mjs";

async function servePreviewBuild() {
  buildBrowserPreview();
  const server = createServer(serveDirectory(PREVIEW_BUILD_DIRECTORY, { single: true })).unref();
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}

/** PREVIEW_URL and TEST_API_URL select servers that are already running. Returns Playwright's teardown function. */
export default async function startServers({ metadata }) {
  process.env.PREVIEW_URL ??= await servePreviewBuild();
  if (process.env.TEST_API_URL) return undefined;
  const testServer = await startTestServer({ shouldSeed: metadata.shouldSeed });
  process.env.TEST_API_URL = testServer.apiUrl;
  return testServer.stop;
}
