import { useState } from "react";

import { useAdapters } from "../../hooks/useAdapters";
import { useToast } from "../../hooks/useToast";
import { formatTimestamp } from "../../utils/dates";
import { abbreviateSha256 } from "../../utils/text";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { RowText } from "../ui/RowText";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

export function PhotoHashCard({ photo: { sha256, receivedAt } }) {
  const { clipboard } = useAdapters();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handleCopy() {
    await clipboard.copyText(sha256);
    setIsSheetOpen(false);
    showToast({ message: "Fingerprint copied" });
  }

  return (
    <>
      <Card className="flex-row items-center gap-3 p-3" onPress={() => setIsSheetOpen(true)}>
        <Icon
          name={receivedAt ? "shield-checkmark" : "phone-portrait-outline"}
          size={28}
          color={receivedAt ? "success-text" : "muted"}
        />
        <RowText
          label={receivedAt ? `Original received ${formatTimestamp(receivedAt)}` : "Original saved on this phone"}
          description={`SHA-256 ${abbreviateSha256(sha256)}`}
        />
        <Icon name="chevron-forward" color="muted" />
      </Card>
      <Sheet isOpen={isSheetOpen} title="SHA-256 fingerprint" onClose={() => setIsSheetOpen(false)}>
        <Card className="p-3">
          <Text weight="medium" selectable style={{ fontVariant: ["tabular-nums"] }}>
            {sha256}
          </Text>
        </Card>
        <Text color="text-secondary">
          A file with this fingerprint is the stamped original, unchanged since{" "}
          {receivedAt ? "Snapline received it" : "this phone saved it"}. It doesn’t prove that the phone’s clock or GPS
          was right.
        </Text>
        <Button label="Copy fingerprint" icon="copy-outline" onPress={handleCopy} />
      </Sheet>
    </>
  );
}
