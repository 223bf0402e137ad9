// react-native-web has no system text size. This module applies the device store's fontScale as a phone does.
import { createContext, createElement, useContext } from "react";
import { Dimensions, StyleSheet, Text, TextInput } from "react-native";
import { useStore } from "zustand";

// Nested text inherits the limit of its parent.
const MaxFontScaleContext = createContext(Infinity);

function scaleTextStyle(style, fontScale) {
  if (fontScale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, fontSize && { fontSize: fontSize * fontScale }, lineHeight && { lineHeight: lineHeight * fontScale }];
}

function scaleTextComponent(component, deviceStore) {
  const renderUnscaled = component.render;
  component.render = function ScaledText({ allowFontScaling = true, maxFontSizeMultiplier, style, ...props }, ref) {
    const systemFontScale = useStore(deviceStore, (state) => state.fontScale);
    const inheritedMaxFontScale = useContext(MaxFontScaleContext);
    const maxFontScale = allowFontScaling ? (maxFontSizeMultiplier ?? inheritedMaxFontScale) : 1;
    const scaledStyle = scaleTextStyle(style, Math.min(systemFontScale, maxFontScale));
    const element = renderUnscaled({ ...props, style: scaledStyle }, ref);
    return createElement(MaxFontScaleContext, { value: maxFontScale }, element);
  };
}

export function simulateFontScale(deviceStore) {
  scaleTextComponent(Text, deviceStore);
  scaleTextComponent(TextInput, deviceStore);

  const setWindowFontScale = () => (Dimensions.get("window").fontScale = deviceStore.getState().fontScale);
  setWindowFontScale();
  // This listener runs before those of useWindowDimensions, which are added later.
  Dimensions.addEventListener("change", setWindowFontScale);
  deviceStore.subscribe(
    (state) => state.fontScale,
    () => window.visualViewport.dispatchEvent(new Event("resize")),
  );
}
