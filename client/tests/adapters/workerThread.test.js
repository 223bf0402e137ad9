// react-native-worklets runs on the mock that it ships for tests.
import { workerThread } from "../../adapters/workerThread";

test("runWorklet resolves to the worklet's result for its parameters", async () => {
  expect(await workerThread.runWorklet((a, b) => a - b, 5, 3)).toBe(2);
});
