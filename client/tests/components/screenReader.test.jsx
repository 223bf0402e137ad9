import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Text } from "react-native";

import { Banner } from "../../components/ui/Banner";
import { SheetBackdrop, SheetProvider } from "../../components/ui/SheetProvider";
import { TextField } from "../../components/ui/TextField";
import { ThemeScope } from "../../components/ui/ThemeScope";

jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
// The icon font loads asynchronously.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

const LightTheme = ({ children }) => <ThemeScope scheme="light">{children}</ThemeScope>;

const ScreenWithSheet = ({ isOpen }) => (
  <SheetProvider>
    <Text>Projects</Text>
    {isOpen && <SheetBackdrop />}
  </SheetProvider>
);

test("an open sheet hides the screen", () => {
  render(<ScreenWithSheet isOpen />);

  expect(screen.queryByText("Projects")).toBeNull();
});

test("closing the sheet exposes the screen again", () => {
  render(<ScreenWithSheet isOpen />);

  screen.rerender(<ScreenWithSheet isOpen={false} />);

  expect(screen.getByText("Projects")).toBeOnTheScreen();
});

test("a field's error is announced with its label", () => {
  render(<TextField label="Email" error="Enter an email address." />, { wrapper: LightTheme });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Email: Enter an email address.");
});

test("an error banner is announced", () => {
  render(<Banner message="Something went wrong." />, { wrapper: LightTheme });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Something went wrong.");
});
