import { useState } from "react";
import { View } from "react-native";

import { MakeCurrentButton } from "./MakeCurrentButton";
import { useDiscardUpload } from "../../hooks/uploads/useUploadActions";
import { useAdapters } from "../../hooks/useAdapters";
import { useToast } from "../../hooks/useToast";
import { formatBytes } from "../../utils/byteSizes";
import { formatTimestamp } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import { isOriginal, isPending } from "../../utils/uploads/uploadRecords";
import { PhotoImage } from "../photo/PhotoImage";
import { UploadBadge } from "../photo/UploadBadge";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";
import { RowText } from "../ui/RowText";
import { Sheet } from "../ui/Sheet";

export function VersionSheet({ isOpen, version, versionView, onClose }) {
  const { clipboard } = useAdapters();
  const discardUpload = useDiscardUpload();
  const showToast = useToast();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { id, label, state, authorName, createdAt, width, height, sizeBytes, sha256 } = version;
  const canDiscard = !isOriginal(version) && (state === "queued" || state === "failed");

  async function handleCopy() {
    await clipboard.copyText(sha256);
    showToast({ message: "Fingerprint copied" });
  }

  function handleView() {
    versionView.viewVersion(id);
    onClose();
  }

  function handleDiscard() {
    setIsConfirmingDiscard(false);
    onClose();
    // This sheet unmounts with its version, and the callbacks of `mutate` would not run.
    discardUpload.mutateAsync(version).then(
      () => showToast({ message: `${label} discarded` }),
      () => showToast({ message: "It couldn’t be discarded. Try again.", isError: true }),
    );
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={label} onClose={onClose}>
        <View className="h-48 overflow-hidden rounded-lg bg-media">
          <PhotoImage photo={versionView.currentPhoto} versionId={id} rendition="preview" contentFit="contain" />
        </View>
        <View className="flex-row">
          <RowText
            label={authorName}
            description={joinDetails(formatTimestamp(createdAt), `${width} × ${height}`, formatBytes(sizeBytes))}
            accessory={isPending(version) && <UploadBadge state={state} />}
          />
        </View>
        <Card className="flex-row items-center gap-1 py-3 pl-3 pr-1">
          <RowText label="SHA-256 fingerprint" description={sha256} />
          <IconButton icon="copy-outline" label="Copy fingerprint" size={20} color="muted" onPress={handleCopy} />
        </Card>
        <View className="gap-2">
          <MakeCurrentButton version={version} versionView={versionView} />
          <Button label="View this version" variant="secondary" onPress={handleView} />
          {canDiscard && (
            <Button label="Discard this version" variant="link" onPress={() => setIsConfirmingDiscard(true)} />
          )}
        </View>
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard && canDiscard}
        title="Discard this version?"
        message="It hasn’t uploaded, so this phone has the only copy. The photo and its other versions stay."
        confirmLabel="Discard"
        isDestructive
        onConfirm={handleDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
