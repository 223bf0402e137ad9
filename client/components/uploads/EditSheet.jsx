import { FailureReason } from "./FailureReason";
import { usePendingEdits } from "../../hooks/uploads/usePendingEdits";
import { useUserServices } from "../../hooks/useSession";
import { useToast } from "../../hooks/useToast";
import { describeEdit } from "../../utils/uploads/uploadListItems";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** An edit that the server does not have yet, with the text that the user entered. */
export function EditSheet({ edit, isOpen, onClose }) {
  const { editQueue } = useUserServices();
  const showToast = useToast();
  const isPending = usePendingEdits().some(({ id }) => id === edit.id);
  const { name, text } = describeEdit(edit);
  const isProject = edit.type === "createProject";

  function handleRetry() {
    onClose();
    editQueue.retryAllEdits();
  }

  async function handleDiscard() {
    onClose();
    await editQueue.discardEdit(edit);
    showToast({ message: isProject ? "Project discarded" : "Change discarded" });
  }

  return (
    <Sheet isOpen={isOpen && isPending} title={name} onClose={onClose}>
      <Card className="p-3">
        <Text selectable>{text}</Text>
      </Card>
      <FailureReason errorCode={edit.errorCode} onCloseSheet={onClose} />
      {edit.errorCode ? (
        <Button label="Retry now" icon="refresh" variant="secondary" onPress={handleRetry} />
      ) : (
        <Text color="text-secondary">This is saved on your phone, and syncs when you have signal.</Text>
      )}
      {isProject && (
        <Text color="text-secondary">If you discard the project, its photos stay here for you to move or share.</Text>
      )}
      <Button label={isProject ? "Discard project" : "Discard change"} variant="secondary" onPress={handleDiscard} />
    </Sheet>
  );
}
