import { useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import { PANEL_CONTROLS } from "./controls";
import { THEME_COLORS } from "../../../client/config/theme";

const colors = THEME_COLORS.dark;
const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  drawer: {
    position: "absolute",
    top: "18%",
    right: 0,
    maxHeight: "70%",
    flexDirection: "row",
    pointerEvents: "box-none",
  },
  handle: {
    width: 16,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.scrim,
  },
  panel: { width: 280, borderBottomLeftRadius: 12, backgroundColor: colors.media },
  controls: { gap: 12, padding: 12 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 4 },
  option: {
    borderRadius: 6,
    paddingHorizontal: 10,
    paddingVertical: 8,
    overflow: "hidden",
    backgroundColor: colors.control,
  },
  selectedOption: { backgroundColor: colors.accent, color: colors["on-accent"] },
  text: { color: colors.text, fontSize: 13 },
});

function PanelControls({ deviceStore }) {
  const state = useStore(deviceStore);
  return PANEL_CONTROLS.filter(({ isVisible }) => isVisible?.(state) ?? true).map(({ label, stateKey, options }) => (
    <View key={stateKey}>
      <Text style={styles.text}>{label}</Text>
      <View style={styles.options}>
        {Object.entries(options).map(([optionLabel, value]) => (
          <Pressable key={optionLabel} role="button" onPress={() => deviceStore.setState({ [stateKey]: value })}>
            <Text style={[styles.text, styles.option, shallow(state[stateKey], value) && styles.selectedOption]}>
              {optionLabel}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  ));
}

/** Wraps the app and adds a drawer on the right edge that controls the simulated phone. */
export function DevPanel({ deviceStore, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const isHidden = useStore(deviceStore, (state) => state.isPanelHidden);
  return (
    <View style={styles.root}>
      {children}
      {!isHidden && (
        <View style={styles.drawer}>
          <Pressable
            role="button"
            aria-label="Dev panel"
            hitSlop={12}
            style={styles.handle}
            onPress={() => setIsOpen(!isOpen)}
          >
            <Text style={styles.text}>{isOpen ? "›" : "‹"}</Text>
          </Pressable>
          {isOpen && (
            <ScrollView style={styles.panel} contentContainerStyle={styles.controls}>
              <PanelControls deviceStore={deviceStore} />
            </ScrollView>
          )}
        </View>
      )}
    </View>
  );
}
