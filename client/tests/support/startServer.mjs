import { startTestServer } from "../../../dev/scripts/testServer.mjs";

/** TEST_API_URL selects a server that is already running. */
export default async function startServer() {
  process.env.TZ = "America/Los_Angeles";
  if (process.env.TEST_API_URL) return;
  globalThis.testServer = await startTestServer();
  process.env.TEST_API_URL = globalThis.testServer.apiUrl;
}
