import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { DeletionEffects } from "./DeletionEffects";
import { PendingUploadsCard } from "./PendingUploadsCard";
import { SharedProjectCard } from "./SharedProjectCard";
import { useDeleteAccount } from "../../hooks/account/useAccountDeletion";
import { usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { useAdapters } from "../../hooks/useAdapters";
import { ConfirmIdentitySheet } from "../auth/ConfirmIdentitySheet";
import { Banner } from "../ui/Banner";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { ScrollContent } from "../ui/ScrollContent";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";

const ERROR_MESSAGES = { shared_projects_remain: "You still own a shared project. Transfer or delete it first." };

export function AccountDeletion({ preview }) {
  const router = useRouter();
  const { appStore } = useAdapters();
  const deleteAccount = useDeleteAccount();
  const pendingUploadCount = usePendingUploadCount();
  const [isUploadLossAccepted, setIsUploadLossAccepted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasBlockingUploads = pendingUploadCount > 0 && !isUploadLossAccepted;
  const hasPrerequisites = hasBlockingUploads || preview.sharedProjects.length > 0;

  return (
    <>
      <ScrollContent>
        <Text color="text-secondary">
          You’ll be signed out everywhere, and we’ll erase your data within 30 days. This can’t be undone.
        </Text>
        <Button
          label="Export my data first"
          icon="download-outline"
          variant="outline"
          onPress={() => router.navigate("/export")}
        />
        {hasPrerequisites && (
          <View className="gap-2">
            <SectionTitle>First, decide about these</SectionTitle>
            {hasBlockingUploads && (
              <PendingUploadsCard
                pendingUploadCount={pendingUploadCount}
                onAcceptLoss={() => setIsUploadLossAccepted(true)}
              />
            )}
            {preview.sharedProjects.map((project) => (
              <SharedProjectCard key={project.id} project={project} />
            ))}
          </View>
        )}
        {preview.hasRenewingSubscription && (
          <Banner
            tone="warning"
            icon="card"
            message="Your subscription renews until you cancel it in the app store."
            action={{ label: "Manage", onPress: appStore.openSubscriptionSettings }}
          />
        )}
        <DeletionEffects preview={preview} erasedUploadCount={isUploadLossAccepted ? pendingUploadCount : 0} />
      </ScrollContent>
      <BottomBar>
        <Button
          label="Delete my account"
          variant="destructive"
          isDisabled={hasPrerequisites}
          onPress={() => setIsConfirming(true)}
        />
      </BottomBar>
      <ConfirmIdentitySheet
        isOpen={isConfirming}
        title="Confirm it’s you"
        message="Your account and your own projects will be erased. This can’t be undone."
        confirmLabel="Delete for good"
        isDestructive
        errorMessages={ERROR_MESSAGES}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
