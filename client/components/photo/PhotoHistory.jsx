import { format, parseISO } from "date-fns";
import { View } from "react-native";

import { usePhotoHistory } from "../../hooks/photos/usePhotoHistory";
import { formatCapturedAt, getLocalDate, getLocalTime, getUtcOffset } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import { IconCircle } from "../ui/IconCircle";
import { InlineQueryFallback } from "../ui/InlineQueryFallback";
import { Text } from "../ui/Text";

const EVENT_TYPES = {
  taken: { icon: "camera-outline", label: "Taken" },
  received: { icon: "cloud-done-outline", label: "Received by Snapline" },
  captioned: { icon: "chatbox-outline", label: "Captioned", labelWithoutDetail: "Caption removed" },
  tagged: { icon: "pricetag-outline", label: "Tagged", labelWithoutDetail: "Tags removed" },
  markedUp: { icon: "brush-outline", label: "Marked up" },
  edited: { icon: "crop-outline", label: "Edited" },
  reverted: { icon: "layers-outline", label: "Current version changed" },
  moved: { icon: "swap-horizontal-outline", label: "Moved from another project" },
  deleted: { icon: "trash-outline", label: "Deleted" },
  restored: { icon: "arrow-undo-outline", label: "Restored" },
};

/** The capture time is the stamp's. Other times are in the viewer's time zone, so each names its offset. */
function formatEventTime({ kind, occurredAt }, photo) {
  const timestamp = kind === "taken" ? photo.capturedAt : formatCapturedAt(parseISO(occurredAt));
  const date = format(parseISO(getLocalDate(timestamp)), "d MMM yyyy");
  return `${date}, ${getLocalTime(timestamp)} ${getUtcOffset(timestamp)}`;
}

function EventRow({ event, photo, isLast }) {
  const { icon, label, labelWithoutDetail = label } = EVENT_TYPES[event.kind];
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconCircle icon={icon} />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={`flex-1 ${isLast ? "" : "pb-4"}`}>
        <Text weight="semibold">{event.detail ? label : labelWithoutDetail}</Text>
        {Boolean(event.detail) && <Text color="text-secondary">{event.detail}</Text>}
        <Text variant="secondary" color="muted">
          {joinDetails(event.actorName, formatEventTime(event, photo))}
        </Text>
      </View>
    </View>
  );
}

/** A timeline of the photo's events, oldest first. */
export function PhotoHistory({ photo }) {
  const query = usePhotoHistory(photo.id);

  if (!query.data) return <InlineQueryFallback query={query} subject="the history" />;
  return (
    <>
      <View role="list">
        {query.data.map((event, index) => (
          <EventRow key={event.id} event={event} photo={photo} isLast={index === query.data.length - 1} />
        ))}
      </View>
      <Text variant="secondary" color="muted">
        No one on the project can change or remove these entries. The time taken comes from the phone’s clock; the
        others come from Snapline’s.
      </Text>
    </>
  );
}
