import { View } from "react-native";

import { getPrivacyUrl, getTermsUrl } from "../../api/legal";
import { useAdapters } from "../../hooks/useAdapters";
import { useSession } from "../../hooks/useSession";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const PAGES = [
  { label: "Terms", getUrl: getTermsUrl },
  { label: "Privacy", getUrl: getPrivacyUrl },
];

export function LegalLinks() {
  const { webPages } = useAdapters();
  const { anonymousHttp } = useSession();
  return (
    <View className="-my-3 flex-row justify-center gap-2">
      {PAGES.map(({ label, getUrl }) => (
        <Touchable
          key={label}
          role="link"
          className="min-h-12 justify-center px-2"
          onPress={() => webPages.openPage(getUrl(anonymousHttp))}
        >
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3} className="underline">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
