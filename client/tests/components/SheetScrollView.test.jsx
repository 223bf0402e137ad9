import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, Text, TextInput } from "react-native";

import { SheetScrollView } from "../../components/ui/SheetScrollView";

test("a disabled sheet ignores presses", () => {
  const handlePress = jest.fn();
  render(
    <SheetScrollView isDisabled>
      <Text onPress={handlePress}>Start a new report</Text>
    </SheetScrollView>,
  );

  fireEvent.press(screen.getByText("Start a new report"));

  expect(handlePress).not.toHaveBeenCalled();
});

test("a sheet that the keyboard shortens scrolls its focused field into view", () => {
  const [fieldTop, fieldHeight, sheetHeight] = [500, 50, 300];
  const focusedInput = { measureLayout: (_ancestor, onMeasured) => onMeasured(0, fieldTop, 320, fieldHeight) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(focusedInput);
  render(
    <SheetScrollView>
      <Text>Site radius</Text>
    </SheetScrollView>,
  );

  fireEvent(screen.getByText("Site radius"), "layout", { nativeEvent: { layout: { height: sheetHeight } } });

  const [{ y: scrollOffset }] = ScrollView.prototype.scrollTo.mock.lastCall;
  expect(scrollOffset).toBeGreaterThan(fieldTop + fieldHeight - sheetHeight);
  expect(scrollOffset).toBeLessThan(fieldTop);
});
