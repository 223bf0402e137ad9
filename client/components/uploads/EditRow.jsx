import { QueueRow, QueueRowDetail } from "./QueueRow";
import { useUserServices } from "../../hooks/useSession";
import { describeFailure } from "../../utils/uploads/uploadFailures";
import { describeEdit } from "../../utils/uploads/uploadListItems";
import { IconCircle } from "../ui/IconCircle";

export function EditRow({ item, onPress }) {
  const { editQueue } = useUserServices();
  const { icon, name, text } = describeEdit(item.edit);
  return (
    <QueueRow
      item={item}
      picture={<IconCircle icon={icon} size={52} />}
      title={name}
      state="queued"
      onPress={onPress}
      onRetry={editQueue.retryAllEdits}
    >
      <QueueRowDetail>{text}</QueueRowDetail>
      {item.errorCode && <QueueRowDetail isError>{describeFailure(item.errorCode).summary}</QueueRowDetail>}
    </QueueRow>
  );
}
