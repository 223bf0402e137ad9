import { useRemoveMember } from "../../hooks/members/useMembers";
import { useToast } from "../../hooks/useToast";
import { MEMBER_ERROR_MESSAGES } from "../../utils/members/members";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";

const REMOVAL_MESSAGE = "They lose access right away. The photos they uploaded stay in the project, under their name.";
const CONTRIBUTOR_NOTE =
  "Photos still waiting on their phone won’t upload. Report links they shared work until you revoke them.";
const ADMIN_NOTE = "Their open invitations and their links to the whole project stop working.";
const REMOVAL_MESSAGES_BY_ROLE = {
  viewer: REMOVAL_MESSAGE,
  editor: `${REMOVAL_MESSAGE}\n\n${CONTRIBUTOR_NOTE}`,
  admin: `${REMOVAL_MESSAGE}\n\n${CONTRIBUTOR_NOTE} ${ADMIN_NOTE}`,
};

function getRemovalTexts({ status, role, email, displayName }) {
  if (status === "invited")
    return {
      title: "Cancel this invitation?",
      message: `The link and code sent to ${email} stop working.`,
      confirmLabel: "Yes, cancel it",
      cancelLabel: "Keep invitation",
      resultMessage: "Invitation cancelled",
    };
  return {
    title: `Remove ${displayName}?`,
    message: REMOVAL_MESSAGES_BY_ROLE[role],
    confirmLabel: "Remove",
    resultMessage: `${displayName} was removed`,
  };
}

export function RemoveMemberSheet({ member, isOpen, onClose }) {
  const removeMember = useRemoveMember(member);
  const showToast = useToast();
  const { resultMessage, ...texts } = getRemovalTexts(member);

  async function handleConfirm() {
    await removeMember.mutateAsync();
    showToast({ message: resultMessage });
  }

  return (
    <ConfirmRequestSheet
      {...texts}
      isOpen={isOpen}
      isDestructive
      errorMessages={MEMBER_ERROR_MESSAGES}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
