import { useRouter } from "expo-router";
import { useState } from "react";

import { useMembers } from "../../hooks/members/useMembers";
import { useTransferOwnership } from "../../hooks/projects/useProjectSettings";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { MEMBER_ERROR_MESSAGES } from "../../utils/members/members";
import { ROLES } from "../../utils/members/roles";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { InlineQueryFallback } from "../ui/InlineQueryFallback";
import { RadioGroup } from "../ui/RadioGroup";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const toOption = ({ id, displayName, role, email }) => ({
  value: id,
  label: displayName,
  description: email,
  accessory: <Badge label={ROLES[role].label} />,
});

function NoCandidates({ project, onClose }) {
  const router = useRouter();

  function handlePress() {
    onClose();
    router.dismissTo(`/projects/${project.id}?tab=members`, { withAnchor: true });
  }

  return (
    <>
      <Text color="text-secondary">
        Only a member can become the Owner. Invite someone, and come back once they’ve joined.
      </Text>
      <Button label="Go to Members" icon="people-outline" onPress={handlePress} />
    </>
  );
}

function TransferForm({ project, onClose }) {
  const query = useMembers(project.id);
  const transfer = useTransferOwnership(project.id);
  const showToast = useToast();
  const [membershipId, setMembershipId] = useState(null);

  if (!query.data) return <InlineQueryFallback query={query} subject="the members" />;

  const candidates = query.data.filter((member) => member.status === "active" && member.role !== "owner");
  const successor = candidates.find((member) => member.id === membershipId);
  if (candidates.length === 0) return <NoCandidates project={project} onClose={onClose} />;

  function handleTransferred() {
    onClose();
    showToast({ message: `${successor.displayName} now owns ${project.name}` });
  }

  return (
    <>
      <Text color="text-secondary">
        You become an Admin, and the project counts toward the new Owner’s plan. Only they can hand it back.
      </Text>
      <RadioGroup
        label="New owner"
        options={candidates.map(toOption)}
        value={membershipId}
        onChange={setMembershipId}
      />
      {transfer.error && <Banner message={getErrorMessage(transfer.error, MEMBER_ERROR_MESSAGES)} />}
      <Button
        label={successor ? `Make ${successor.displayName} the Owner` : "Choose the new Owner"}
        isDisabled={!successor}
        isLoading={transfer.isPending}
        onPress={() => transfer.mutate(membershipId, { onSuccess: handleTransferred })}
      />
    </>
  );
}

export function TransferOwnershipSheet({ project, isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Transfer ownership" onClose={onClose}>
      <TransferForm project={project} onClose={onClose} />
    </Sheet>
  );
}
