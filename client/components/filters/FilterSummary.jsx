import { SummaryBar, SummaryText } from "./SummaryBar";
import { formatCount } from "../../utils/text";
import { Touchable } from "../ui/Touchable";

/** How many photos the filters match. `photoCount` is undefined while it loads. */
export function FilterSummary({ photoCount, isOfflineResult, onClear }) {
  const suffix = isOfflineResult ? "on this phone" : "found";
  return (
    <SummaryBar className="mx-4 mt-1">
      <SummaryText role="status" color="text" className="flex-1 py-3.5">
        {photoCount === undefined ? "Counting photos…" : `${formatCount(photoCount, "photo")} ${suffix}`}
      </SummaryText>
      {onClear && (
        <Touchable aria-label="Clear filters" className="-mr-3 min-h-12 justify-center px-3" onPress={onClear}>
          <SummaryText>Clear</SummaryText>
        </Touchable>
      )}
    </SummaryBar>
  );
}
