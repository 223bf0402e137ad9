import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

let runtime;

export const workerThread = {
  /** Resolves to `worklet(...parameters)`, which runs on neither the JavaScript thread nor the UI thread. */
  async runWorklet(worklet, ...parameters) {
    runtime ??= createWorkletRuntime({ name: "worker" });
    return runOnRuntimeAsync(runtime, worklet, ...parameters);
  },
};
