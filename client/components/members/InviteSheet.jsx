import { useInviteMembers } from "../../hooks/members/useMembers";
import { useToast } from "../../hooks/useToast";
import { inviteFormSchema, parseEmailList } from "../../utils/members/invitations";
import { MEMBER_ERROR_MESSAGES } from "../../utils/members/members";
import { ASSIGNABLE_ROLE_OPTIONS } from "../../utils/members/roles";
import { EmailField } from "../auth/EmailField";
import { FormRadioGroup } from "../ui/FormRadioGroup";
import { FormSheet } from "../ui/FormSheet";

export function InviteSheet({ project, isOpen, onClose }) {
  const inviteMembers = useInviteMembers(project.id);
  const showToast = useToast();

  async function handleSubmit({ email, role }) {
    const emails = await inviteMembers.mutateAsync({ emails: parseEmailList(email), role });
    showToast({
      message: emails.length === 1 ? `Invitation sent to ${emails[0]}` : `${emails.length} invitations sent`,
    });
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title="Invite to this project"
      subject="this invitation"
      initialValues={{ email: "", role: "editor" }}
      validationSchema={inviteFormSchema}
      errorMessages={MEMBER_ERROR_MESSAGES}
      submitLabel="Send invitation"
      submitIcon="paper-plane"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <EmailField autoComplete="off" hint="Inviting a crew? Put spaces or commas between addresses." />
      <FormRadioGroup name="role" label="Role" options={ASSIGNABLE_ROLE_OPTIONS} />
    </FormSheet>
  );
}
