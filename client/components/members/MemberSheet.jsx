import { useState } from "react";
import { View } from "react-native";

import { RemoveMemberSheet } from "./RemoveMemberSheet";
import { useChangeRole, useResendInvitation } from "../../hooks/members/useMembers";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { describeMember, getMemberName, MEMBER_ERROR_MESSAGES } from "../../utils/members/members";
import { ASSIGNABLE_ROLE_OPTIONS, ROLES } from "../../utils/members/roles";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RadioGroup } from "../ui/RadioGroup";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

function MemberActions({ member, onRemovePress, onClose }) {
  const showToast = useToast();
  const changeRole = useChangeRole(member);
  const resendInvitation = useResendInvitation(member);
  const [role, setRole] = useState(member.role);
  const isInvitation = member.status === "invited";
  const error = changeRole.error ?? resendInvitation.error;

  function closeWithToast(message) {
    onClose();
    showToast({ message });
  }

  function handleSavePress() {
    const message = `${getMemberName(member)} ${isInvitation ? "will join as" : "is now"} ${ROLES[role].phrase}`;
    changeRole.mutate(role, { onSuccess: () => closeWithToast(message) });
  }

  function handleResendPress() {
    resendInvitation.mutate(undefined, { onSuccess: () => closeWithToast(`New invitation sent to ${member.email}`) });
  }

  return (
    <>
      <View>
        <Text variant="label" color="text-secondary" maxFontSizeMultiplier={1.6}>
          {member.email}
        </Text>
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.6}>
          {describeMember(member)}
        </Text>
      </View>
      <RadioGroup label="Role" options={ASSIGNABLE_ROLE_OPTIONS} value={role} onChange={setRole} />
      {error && <Banner message={getErrorMessage(error, MEMBER_ERROR_MESSAGES)} />}
      <View className="gap-2">
        <Button
          label="Save role"
          isDisabled={role === member.role}
          isLoading={changeRole.isPending}
          onPress={handleSavePress}
        />
        {isInvitation && (
          <Button
            label="Send again"
            icon="paper-plane-outline"
            variant="secondary"
            isLoading={resendInvitation.isPending}
            onPress={handleResendPress}
          />
        )}
        <Button
          label={isInvitation ? "Cancel invitation" : "Remove from project"}
          icon="person-remove-outline"
          variant="secondary"
          onPress={onRemovePress}
        />
      </View>
    </>
  );
}

/** The actions on a member or an invitation. */
export function MemberSheet({ member, isOpen, onClose }) {
  const [isRemoving, setIsRemoving] = useState(false);

  function handleRemovePress() {
    onClose();
    setIsRemoving(true);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={member.displayName ?? "Invitation"} onClose={onClose}>
        <MemberActions key={member.id} member={member} onRemovePress={handleRemovePress} onClose={onClose} />
      </Sheet>
      <RemoveMemberSheet member={member} isOpen={isRemoving} onClose={() => setIsRemoving(false)} />
    </>
  );
}
