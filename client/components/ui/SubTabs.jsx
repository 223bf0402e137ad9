import { View } from "react-native";

import { ActionBarItem } from "./ActionBar";

/** `tabs` are `{ name, label, icon }`. */
export function SubTabs({ tabs, selectedName, onSelect }) {
  return (
    <View role="tablist" className="flex-row border-b border-border">
      {tabs.map(({ name, label, icon }) => (
        <ActionBarItem
          key={name}
          role="tab"
          aria-selected={name === selectedName}
          icon={icon}
          label={label}
          color={name === selectedName ? "accent-text" : "muted"}
          className={`-mb-px basis-0 border-b-2 ${name === selectedName ? "border-accent-strong" : "border-transparent"}`}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}
