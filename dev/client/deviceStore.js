import { createStore } from "zustand";
import { subscribeWithSelector } from "zustand/middleware";

/** The first two are the sites of demo projects. */
export const POSITIONS = {
  "Alder Street": { lat: 45.52306, lng: -122.67648, accuracyM: 4, altitudeM: 52 },
  "Harbor Point": { lat: 45.53912, lng: -122.68931, accuracyM: 9, altitudeM: 11 },
  "Off site": { lat: 45.43121, lng: -122.77149, accuracyM: 22, altitudeM: null },
  Mocked: { lat: 45.52306, lng: -122.67648, accuracyM: 1, altitudeM: null, isMocked: true },
  "No fix": null,
};

export const PLATFORM_ACCOUNTS = {
  "New person": { email: "sam.ortiz@example.com", displayName: "Sam Ortiz" },
  Maria: { email: "maria@example.com", displayName: "Maria Reyes" },
  Cancels: null,
};

/** The state of the simulated phone. The fakes read it; the dev panel and the tests write it. */
export function createDeviceStore() {
  return createStore(
    subscribeWithSelector(() => ({
      isPanelHidden: false,
      isOnline: true,
      isForeground: true,
      locale: "en-US",
      // The system text size of the browser preview. A phone uses its own.
      fontScale: 1,
      // A phone uses its real permissions, position and heading unless this is true.
      isSimulatingSensors: true,
      // A request changes "undetermined" to "granted", and leaves any other status as it is.
      cameraPermission: "granted",
      locationPermission: "granted",
      isCameraAvailable: true,
      isLocationServiceEnabled: true,
      position: POSITIONS["Alder Street"],
      headingDeg: 47,
      platformProviders: ["apple", "google"],
      platformAccount: PLATFORM_ACCOUNTS["New person"],
      freeBytes: 20e9,
      // "success", "cancel", "failure", or "unavailable" for a build without a billing library.
      purchaseOutcome: "success",
      // What Restore purchases finds: { tier, seatCount }, or null.
      storeSubscription: null,
      pickedImageUrl: "/dev/sample-logo",
      fatalErrorCount: 0,
      // What the app has done to the phone.
      openedPageUrl: null,
      clipboardText: null,
      sharedItems: [],
      crashReports: [],
      settingsOpenCount: 0,
      backButtonListeners: [],
    })),
  );
}
