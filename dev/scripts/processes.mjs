import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
export const resolveFromRoot = (...segments) => path.join(ROOT_DIRECTORY, ...segments);

export const SERVER_ENVIRONMENT = { PYTHONPATH: resolveFromRoot("dev/server") };
// Without these, Expo contacts its hosted services on each start.
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function getPythonPath() {
  const pythonPath = resolveFromRoot("server/.venv/bin/python");
  if (!existsSync(pythonPath)) exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  return pythonPath;
}

/** Runs a program to its end, and exits with its status when it fails. Returns its stdout when that is piped. */
export function runProgram(program, programArguments, { env, ...options } = {}) {
  const { status, stdout, error } = spawnSync(program, programArguments, {
    stdio: "inherit",
    encoding: "utf8",
    maxBuffer: Infinity,
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
  return stdout;
}

export function readProgramOutput(program, programArguments, options) {
  return runProgram(program, programArguments, { stdio: ["ignore", "pipe", "inherit"], ...options });
}

/** Runs a command of dev/server/snapline_dev. */
export function runDevServerCommand(commandArguments, env) {
  runProgram(getPythonPath(), ["-m", "snapline_dev", ...commandArguments], { env: { ...SERVER_ENVIRONMENT, ...env } });
}
