import * as Network from "expo-network";

import { network } from "../../adapters/network";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const emitState = (state) => Network.addNetworkStateListener.mock.lastCall[0](state);

/** Subscribes on a phone whose real state is `isConnected`. Resolves to the list of the states that are reported. */
async function recordStates(isConnected) {
  const states = [];
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected });
  network.subscribe((state) => states.push(state));
  await jest.advanceTimersByTimeAsync(0);
  return states;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("the initial state is reported, then each change", async () => {
  const states = await recordStates(false);

  emitState({ isConnected: true, isInternetReachable: false });

  expect(states).toEqual([false, true]);
});

test("a disconnection that is delivered after the reconnection is corrected", async () => {
  const states = await recordStates(true);

  emitState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(states).toEqual([true, false, true]);
});
