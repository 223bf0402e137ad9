// Replaces the UI libraries that need a native runtime. The phone's services are fakes from dev/client/fakes.
import "@shopify/react-native-skia/jestSetup";
import "react-native-gesture-handler/jestSetup";

Object.assign(globalThis, globalThis.nodeGlobals);

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock"));
jest.mock("@gorhom/portal", () => ({ Portal: require("react").Fragment, PortalProvider: require("react").Fragment }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 100 }),
  };
});
// expo-router's testing library replaces Reanimated with this mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-reorderable-list", () => ({
  __esModule: true,
  default: require("react-native").FlatList,
  useIsActive: () => false,
  useReorderableDrag: () => undefined,
}));
