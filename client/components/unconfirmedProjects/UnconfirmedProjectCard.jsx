import { useState } from "react";
import { View } from "react-native";

import { useConfirmProject, useRejectProject } from "../../hooks/members/useUnconfirmedProjects";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatCount, joinDetails } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Card } from "../ui/Card";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";
import { IconCircle } from "../ui/IconCircle";
import { IconList } from "../ui/IconList";
import { RowText } from "../ui/RowText";
import { Text } from "../ui/Text";

const OWNER_REJECTION_TEXTS = {
  message:
    "It’s deleted for everyone, and its links stop working. You can restore its photos from Account for 30 days.",
  confirmLabel: "Yes, delete it",
};
const MEMBER_REJECTION_TEXTS = {
  message: "You leave the project, and need a new invitation to come back.",
  confirmLabel: "Yes, leave",
};

export function UnconfirmedProjectCard({ project }) {
  const confirmation = useConfirmProject(project.id);
  const rejection = useRejectProject(project.id);
  const [isRejecting, setIsRejecting] = useState(false);
  const isOwner = project.role === "owner";
  const audience = [...project.memberEmails, ...(project.hasShareLink ? ["Anyone with one of its links"] : [])];
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="help-outline" size={44} />
        <RowText
          label={project.name}
          description={joinDetails(
            formatCount(project.photoCount, "photo"),
            !isOwner && `Owned by ${project.ownerName}`,
          )}
        />
      </View>
      {audience.length > 0 && (
        <View className="gap-1">
          <Text variant="label">Who else can see it</Text>
          <IconList icon="eye-outline" lines={audience} maxFontScale={1.35} />
        </View>
      )}
      {confirmation.error && <Banner message={getErrorMessage(confirmation.error)} />}
      <ButtonRow className="-mb-1">
        <Button
          label="Not mine"
          aria-label={`Not mine: ${project.name}`}
          variant="outline"
          isCompact
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label="It’s mine"
          aria-label={`It’s mine: ${project.name}`}
          isCompact
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate()}
        />
      </ButtonRow>
      <ConfirmRequestSheet
        {...(isOwner ? OWNER_REJECTION_TEXTS : MEMBER_REJECTION_TEXTS)}
        isOpen={isRejecting}
        title={`${isOwner ? "Delete" : "Leave"} ${project.name}?`}
        isDestructive
        onConfirm={() => rejection.mutateAsync()}
        onClose={() => setIsRejecting(false)}
      />
    </Card>
  );
}
