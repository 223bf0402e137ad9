import { useRouter } from "expo-router";

import { PrerequisiteCard } from "./PrerequisiteCard";
import { formatCount } from "../../utils/text";

/** `onAcceptLoss` deletes nothing: the photos stay on the phone until the account is deleted. */
export function PendingUploadsCard({ pendingUploadCount, onAcceptLoss }) {
  const router = useRouter();
  return (
    <PrerequisiteCard
      icon="cloud-upload"
      label={`${formatCount(pendingUploadCount, "photo")} not uploaded`}
      description="This phone has the only copy."
      actions={[
        { label: "Review", onPress: () => router.dismissTo("/uploads") },
        { label: "Erase too", variant: "outline", onPress: onAcceptLoss },
      ]}
    />
  );
}
