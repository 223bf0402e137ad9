import Constants from "expo-constants";

import { createFakeAppStore } from "./fakes/appStore";
import { createFakeNetwork } from "./fakes/network";
import { createFakePermission } from "./fakes/permissions";
import { createFakePlatformSignIn } from "./fakes/platformSignIn";
import { createFakeCompass, createFakeLocation } from "./fakes/sensors";
import { deviceAdapters } from "../../client/adapters";

/** The phone's real adapters. The dev panel can take them offline, and replace the permissions and sensor readings. */
export function preparePhoneHost(deviceStore) {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
  const { camera, compass, location, network } = deviceAdapters;

  function overrideWhileSimulating(adapter, fake) {
    const overrides = Object.keys(fake).map((name) => [
      name,
      (...parameters) => (deviceStore.getState().isSimulatingSensors ? fake : adapter)[name](...parameters),
    ]);
    return { ...adapter, ...Object.fromEntries(overrides) };
  }

  deviceStore.setState({ isSimulatingSensors: false });
  network.subscribe((isOnline) => deviceStore.setState({ isOnline }));

  return {
    apiUrl,
    adapters: {
      ...deviceAdapters,
      appStore: createFakeAppStore(deviceStore, apiUrl),
      camera: overrideWhileSimulating(camera, createFakePermission(deviceStore, "cameraPermission")),
      compass: overrideWhileSimulating(compass, createFakeCompass(deviceStore)),
      location: overrideWhileSimulating(location, createFakeLocation(deviceStore)),
      network: createFakeNetwork(deviceStore, network.httpTransport),
      platformSignIn: createFakePlatformSignIn(deviceStore, apiUrl),
    },
  };
}
