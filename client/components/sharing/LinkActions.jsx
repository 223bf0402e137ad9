import { View } from "react-native";

import { useCopyLink } from "../../hooks/reports/useShareLinks";
import { useAdapters } from "../../hooks/useAdapters";
import { formatLinkDetails, formatShareTitle } from "../../utils/reports/shareLinks";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

/** A sheet's content for a live link: its address and the ways to send it. `children` are further buttons. */
export function LinkActions({ project, link, children }) {
  const { sharing } = useAdapters();
  const copyLink = useCopyLink();
  const handleShare = () => sharing.shareLink(link.shareUrl, formatShareTitle(link.reportTitle ?? "Photos", project));
  return (
    <>
      <Card className="gap-1 p-3">
        <Text weight="medium" selectable>
          {link.shareUrl}
        </Text>
        <Text variant="secondary" color="muted">
          {formatLinkDetails(link)}
        </Text>
      </Card>
      <View className="gap-2">
        <Button label="Share link" icon="link" onPress={handleShare} />
        <Button label="Copy link" icon="copy-outline" variant="secondary" onPress={() => copyLink(link.shareUrl)} />
        {children}
      </View>
    </>
  );
}
