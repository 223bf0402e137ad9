import { Children } from "react";
import { View } from "react-native";

import { SectionTitle } from "./SectionTitle";

/** Rows with dividers inside one border, under an optional title. */
export function RowGroup({ title, children, ...viewProps }) {
  return (
    <View className="gap-2">
      {title && <SectionTitle>{title}</SectionTitle>}
      <View className="overflow-hidden rounded-xl border border-border" {...viewProps}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-border" : ""}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}
