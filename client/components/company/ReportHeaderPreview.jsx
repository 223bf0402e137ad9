import { Image } from "expo-image";
import { View } from "react-native";

import { useLogoSource } from "../../hooks/account/useCompany";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { ThemeScope } from "../ui/ThemeScope";

const LOGO_SIZE = { width: 84, height: 64 };

function Logo({ logoVersion }) {
  return (
    <Image source={useLogoSource(logoVersion)} accessibilityLabel="Your logo" contentFit="contain" style={LOGO_SIZE} />
  );
}

/** The company as on a report's page, which follows neither the theme nor the system's text size. */
export function ReportHeaderPreview({ name, contactLine, logoVersion }) {
  return (
    <ThemeScope scheme="light">
      <View className="gap-3 rounded-xl border border-border bg-background p-4">
        <View className="flex-row items-center gap-3">
          {logoVersion ? (
            <Logo logoVersion={logoVersion} />
          ) : (
            <View
              className="items-center justify-center rounded-lg border border-dashed border-input-border"
              style={LOGO_SIZE}
            >
              <Icon name="image-outline" size={26} color="muted" />
            </View>
          )}
          <View className="flex-1">
            <Text
              variant="cardTitle"
              weight="bold"
              color={name ? "text" : "muted"}
              numberOfLines={2}
              allowFontScaling={false}
            >
              {name || "Your company"}
            </Text>
            <Text variant="secondary" color="muted" numberOfLines={2} allowFontScaling={false}>
              {contactLine || "How clients reach you"}
            </Text>
          </View>
        </View>
        <View className="h-0.5 bg-accent" />
      </View>
    </ThemeScope>
  );
}
