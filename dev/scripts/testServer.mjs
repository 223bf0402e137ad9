import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";

import getPort from "get-port";
import waitOn from "wait-on";

import { getPythonPath, runDevServerCommand, SERVER_ENVIRONMENT } from "./processes.mjs";

const STARTUP_TIMEOUT_MS = 120_000;

/** Starts the real API and worker on a free port and a new database. `stop()` ends them and drops the database. */
export async function startTestServer({ shouldSeed = false, environment } = {}) {
  const apiPort = await getPort();
  const databaseName = `snapline_test_${randomBytes(6).toString("hex")}`;
  const databaseArguments = ["--database", databaseName];
  const env = { ...process.env, ...SERVER_ENVIRONMENT, API_PORT: apiPort, BCRYPT_ROUNDS: 4, ...environment };

  runDevServerCommand([...databaseArguments, "prepare", ...(shouldSeed ? ["--seed"] : [])], env);
  const childProcesses = ["api", "worker", "drive-worker"].map((command) =>
    spawn(getPythonPath(), ["-m", "snapline_dev", ...databaseArguments, command], { env, stdio: "inherit" }),
  );
  const exitPromises = childProcesses.map((childProcess) => once(childProcess, "exit"));
  const terminateProcesses = () => childProcesses.forEach((childProcess) => childProcess.kill());
  process.once("exit", terminateProcesses);
  await waitOn({ resources: [`tcp:127.0.0.1:${apiPort}`], interval: 100, window: 0, timeout: STARTUP_TIMEOUT_MS });

  return {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    databaseName,
    async stop() {
      terminateProcesses();
      await Promise.all(exitPromises);
      runDevServerCommand([...databaseArguments, "drop"], env);
    },
  };
}
