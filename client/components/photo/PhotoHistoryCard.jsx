import { useState } from "react";

import { PhotoHistory } from "./PhotoHistory";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { RowText } from "../ui/RowText";
import { Sheet } from "../ui/Sheet";

/** The server keeps the history, so a photo that has not been uploaded has none. */
export function PhotoHistoryCard({ photo }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (photo.state !== "uploaded") return null;
  return (
    <>
      <Card className="flex-row items-center gap-3 p-3" onPress={() => setIsSheetOpen(true)}>
        <Icon name="time-outline" size={28} color="accent-text" />
        <RowText label="History" description="Every change, by whom and when" />
        <Icon name="chevron-forward" color="muted" />
      </Card>
      <Sheet isOpen={isSheetOpen} title="Photo history" onClose={() => setIsSheetOpen(false)}>
        <PhotoHistory photo={photo} />
      </Sheet>
    </>
  );
}
