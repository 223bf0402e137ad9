// `npm run dev`: prepares the database, then runs the API, the worker and Expo until Ctrl-C.
import { createRequire } from "node:module";
import { parseArgs } from "node:util";

import concurrently from "concurrently";
import getPort from "get-port";

import { copyCanvasKit } from "./browserPreview.mjs";
import {
  EXPO_ENVIRONMENT,
  exitWithMessage,
  getPythonPath,
  resolveFromRoot,
  runDevServerCommand,
  SERVER_ENVIRONMENT,
} from "./processes.mjs";

// This package has no ES module entry point.
const { lanNetwork } = createRequire(import.meta.url)("lan-network");
const { values: options } = parseArgs({ options: { lan: { type: "boolean" }, "server-only": { type: "boolean" } } });

async function requireFreePort(variableName, defaultPort) {
  const port = Number(process.env[variableName] ?? defaultPort);
  if ((await getPort({ port })) !== port) exitWithMessage(`Port ${port} is in use. Free it, or set ${variableName}.`);
  return port;
}

const apiPort = await requireFreePort("API_PORT", 8000);
const appPort = options["server-only"] ? null : await requireFreePort("APP_PORT", 8081);
const hostname = options.lan ? (await lanNetwork()).address : "localhost";
const serverEnvironment = {
  ...SERVER_ENVIRONMENT,
  API_HOST: options.lan ? "0.0.0.0" : "127.0.0.1",
  ...(options.lan && { PUBLIC_URL: `http://${hostname}:${apiPort}` }),
  ...(options.lan && appPort && { APP_LINK_PREFIX: `exp://${hostname}:${appPort}/--/` }),
};

runDevServerCommand(["prepare", "--seed"]);

const commands = ["api", "worker", "drive-worker"].map((name) => ({
  name,
  command: `"${getPythonPath()}" -m snapline_dev ${name}`,
  env: serverEnvironment,
}));
console.log(`\nAPI              http://${hostname}:${apiPort}`);

if (appPort) {
  copyCanvasKit();
  commands.push({
    name: "app",
    command: `npx expo start --port ${appPort} ${options.lan ? "--lan" : "--localhost"}`,
    cwd: resolveFromRoot("dev/client"),
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
  });
  console.log(`Browser preview  http://localhost:${appPort}`);
  console.log(`Expo Go          ${options.lan ? `exp://${hostname}:${appPort}` : "npm run dev -- --lan"}`);
}
console.log(`Mailbox          http://${hostname}:${apiPort}/dev/mailbox`);
console.log("Test logins      dev/README.md\n");

concurrently(commands, { killOthersOn: ["failure", "success"] }).result.catch(() => (process.exitCode = 1));
