import { Image } from "expo-image";
import { useIsFocused, useRouter } from "expo-router";
import { View } from "react-native";

import { useReportBranding } from "../../hooks/reports/useReports";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function getHint({ isEditable, logoDataUri }) {
  if (isEditable) return logoDataUri ? "Change logo" : "Add your logo";
  return isEditable === false ? "Set by the owner" : "Name and logo";
}

/** The company that will head the PDF. It leads to Company Settings when that company is the user's own. */
export function BrandingRow({ projectId }) {
  const router = useRouter();
  // Enabling the query again refetches it on the return from Company Settings.
  const branding = useReportBranding(projectId, { isEnabled: useIsFocused() }).data ?? {};
  const Container = branding.isEditable ? Touchable : View;

  return (
    <Container
      className="min-h-12 flex-row items-center gap-3"
      {...(branding.isEditable && { onPress: () => router.navigate("/company") })}
    >
      {branding.logoDataUri ? (
        <View className="h-11 w-11 overflow-hidden rounded-lg border border-border bg-on-media">
          <Image source={branding.logoDataUri} contentFit="contain" accessibilityLabel="Logo" style={{ flex: 1 }} />
        </View>
      ) : (
        <View className="h-11 w-11 items-center justify-center rounded-lg bg-control">
          <Icon name="ribbon-outline" color="muted" />
        </View>
      )}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {branding.companyName ?? "Company"}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {getHint(branding)}
        </Text>
      </View>
    </Container>
  );
}
