import { Image } from "expo-image";
import { View } from "react-native";

import logo from "../../assets/logo.png";
import { Screen } from "../app/Screen";
import { IconButton } from "../ui/IconButton";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";

/** With `onBack`, the screen has a back button. */
export function AuthScreen({ title, subtitle, onBack, children }) {
  return (
    <Screen>
      <ScrollContent className="justify-center">
        {onBack && (
          <IconButton icon="chevron-back" label="Back" className="absolute left-1 top-1 z-10" onPress={onBack} />
        )}
        <View className="w-full max-w-md gap-4 self-center">
          <View className="mb-3">
            <Image
              source={logo}
              accessibilityLabel="Snapline logo"
              style={{ width: 66, height: 66, alignSelf: "center" }}
            />
            <Text role="heading" variant="pageTitle" className="mt-3 text-center">
              {title}
            </Text>
            <Text color="muted" className="mt-2 text-center">
              {subtitle}
            </Text>
          </View>
          {children}
        </View>
      </ScrollContent>
    </Screen>
  );
}
