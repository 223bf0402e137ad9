import { formatDistanceStrict } from "date-fns";

import { formatCapturedAt } from "../../utils/dates";
import { formatOffsetTime } from "../../utils/photos/photoTimes";
import { Banner } from "../ui/Banner";

function formatClockWarning({ clockSkewSeconds, receivedAt }) {
  const difference = formatDistanceStrict(0, clockSkewSeconds * 1000);
  const receivedTime = formatOffsetTime(formatCapturedAt(new Date(receivedAt)));
  return `The phone’s clock was ${difference} ${clockSkewSeconds > 0 ? "ahead" : "behind"}, so the stamped time may be wrong. Snapline received this photo on ${receivedTime}.`;
}

/** The known reasons to doubt a photo's stamp. */
export function CaptureWarnings({ photo }) {
  return (
    <>
      {photo.isClockWrong && <Banner tone="warning" icon="time-outline" message={formatClockWarning(photo)} />}
      {photo.isLocationMocked && (
        <Banner
          tone="warning"
          icon="location-outline"
          message="This location came from a mock location app, not from the phone’s own GPS."
        />
      )}
    </>
  );
}
