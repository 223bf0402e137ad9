// The other tests do not compile class names, and the browser preview uses CSS. These use NativeWind's native runtime.
import { execFileSync } from "node:child_process";
import path from "node:path";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import { injectData, setupAllComponents } from "react-native-css-interop/test";

import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { ThemeScope } from "../../components/ui/ThemeScope";
import { THEME_COLORS } from "../../config/theme";
import nativeWindConfig from "../../nativewind.config";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: () => false }));

function compileStyles() {
  const css = execFileSync("npx", ["tailwindcss", "--input", nativeWindConfig.input], {
    cwd: path.dirname(nativeWindConfig.input),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: "pipe",
  });
  return cssToReactNativeRuntime(css, { inlineRem: nativeWindConfig.inlineRem });
}

const compiledStyles = compileStyles();

const ThemedView = ({ scheme = "light", className }) => (
  <ThemeScope scheme={scheme}>
    <View testID="view" className={className} />
  </ThemeScope>
);

beforeEach(() => {
  setupAllComponents();
  injectData(compiledStyles);
});

// Tailwind also takes words in comments, a color token and a fontVariant value for class names.
const isClassName = (name) => name.includes("-") && !["accent-text", "tabular-nums"].includes(name);

test("every class has a native style", () => {
  const classNames = Object.keys(compiledStyles.rules).filter(isClassName);
  const hasStyle = (className) => render(<ThemedView className={className} />).getByTestId("view").props.style;

  expect(classNames).toContain("bg-background");
  expect(classNames.filter((className) => !hasStyle(className))).toEqual([]);
});

test("a color class follows a change of theme", () => {
  render(<ThemedView scheme="light" className="bg-accent-tint" />);

  screen.rerender(<ThemedView scheme="dark" className="bg-accent-tint" />);

  expect(screen.getByTestId("view")).toHaveStyle({ backgroundColor: THEME_COLORS.dark["accent-tint"] });
});

test("the nearest ThemeScope sets the colors", () => {
  render(
    <ThemeScope scheme="light">
      <ThemedView scheme="dark" className="bg-surface" />
    </ThemeScope>,
  );

  expect(screen.getByTestId("view")).toHaveStyle({ backgroundColor: THEME_COLORS.dark.surface });
});

test("a text has the styles of its class, its variant and its style prop", () => {
  render(
    <ThemeScope scheme="light">
      <Text variant="title" className="mt-2" style={{ fontSize: 30 }}>
        Footing
      </Text>
    </ThemeScope>,
  );

  expect(screen.getByText("Footing")).toHaveStyle({ marginTop: 8, lineHeight: 28, fontSize: 30 });
});

test("a control is scaled only while it is pressed", () => {
  render(
    <ThemeScope scheme="light">
      <Card onPress={jest.fn()} />
    </ThemeScope>,
  );

  fireEvent(screen.getByRole("button"), "pressIn");
  expect(screen.getByRole("button")).toHaveStyle({ borderRadius: 12, transform: [{ scale: 0.97 }] });

  fireEvent(screen.getByRole("button"), "pressOut");
  expect(screen.getByRole("button")).not.toHaveStyle({ transform: [{ scale: 0.97 }] });
});
