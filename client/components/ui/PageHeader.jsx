import { View } from "react-native";

import { Text } from "./Text";

/** The large title of a tab. `children` are its actions. */
export function PageHeader({ title, children }) {
  return (
    <View className="min-h-16 w-full max-w-content flex-row flex-wrap items-center justify-between gap-x-3 self-center px-4 py-2">
      <Text role="heading" variant="pageTitle" className="py-[7px]">
        {title}
      </Text>
      {children}
    </View>
  );
}
