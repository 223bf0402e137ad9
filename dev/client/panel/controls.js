import { Platform } from "react-native";

import { PLATFORM_ACCOUNTS, POSITIONS } from "../deviceStore";

const PERMISSIONS = { Granted: "granted", "Not asked": "undetermined", Denied: "denied", Blocked: "blocked" };
const isBrowser = () => Platform.OS === "web";
const isSimulatingSensors = (state) => state.isSimulatingSensors;

/** Each control sets the device store's `stateKey` to one of its `options`. */
export const PANEL_CONTROLS = [
  { label: "Network", stateKey: "isOnline", options: { Online: true, Offline: false } },
  { label: "Apple and Google sign-in", stateKey: "platformAccount", options: PLATFORM_ACCOUNTS },
  { label: "Free space", stateKey: "freeBytes", options: { Plenty: 20e9, Low: 120e6, Full: 0 } },
  {
    label: "App",
    stateKey: "isForeground",
    options: { Foreground: true, Background: false },
    isVisible: isBrowser,
  },
  { label: "Text size", stateKey: "fontScale", options: { "100%": 1, "130%": 1.3, "200%": 2 }, isVisible: isBrowser },
  {
    label: "Store",
    stateKey: "purchaseOutcome",
    options: { Succeeds: "success", Cancelled: "cancel", Fails: "failure", Unavailable: "unavailable" },
  },
  {
    label: "Plan to restore",
    stateKey: "storeSubscription",
    options: { None: null, Essential: { tier: "essential", seatCount: 1 }, Pro: { tier: "pro", seatCount: 1 } },
  },
  {
    label: "Permissions and sensors",
    stateKey: "isSimulatingSensors",
    options: { Real: false, Simulated: true },
    isVisible: () => !isBrowser(),
  },
  { label: "Camera permission", stateKey: "cameraPermission", options: PERMISSIONS, isVisible: isSimulatingSensors },
  {
    label: "Location permission",
    stateKey: "locationPermission",
    options: PERMISSIONS,
    isVisible: isSimulatingSensors,
  },
  { label: "Position", stateKey: "position", options: POSITIONS, isVisible: isSimulatingSensors },
  {
    label: "Heading",
    stateKey: "headingDeg",
    options: { "0°": 0, "47°": 47, "180°": 180, "292°": 292, None: null },
    isVisible: isSimulatingSensors,
  },
];
