import { ScrollView, View } from "react-native";

import { Button } from "./Button";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

/** Fills the free space of a screen. `action` holds the props of its Button, and `children` go after it. */
export function EmptyState({ icon, title, message, action, children }) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center p-6" keyboardShouldPersistTaps="handled">
      <View className="w-full max-w-xs items-center">
        <IconCircle icon={icon} size={80} />
        <Text role="heading" variant="title" className="mt-5 text-center">
          {title}
        </Text>
        <Text color="muted" className="mt-2 text-center">
          {message}
        </Text>
        {action && <Button className="mt-6 min-w-52" {...action} />}
        {children}
      </View>
    </ScrollView>
  );
}
