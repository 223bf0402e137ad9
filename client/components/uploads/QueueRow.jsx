import { useWindowDimensions, View } from "react-native";

import { isPersistentFailure } from "../../utils/uploads/uploadFailures";
import { UploadBadge } from "../photo/UploadBadge";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

// The window width, at the default font scale, from which a label fits beside the title.
const LABEL_MIN_WIDTH = 375;
// Above this scale, one long word is wider than the space between the picture and the badge.
const ROW_MAX_FONT_SCALE = 1.5;

function RetryButton({ isLabelHidden, onPress }) {
  return isLabelHidden ? (
    <IconButton icon="refresh" label="Retry" size={20} className="mr-2.5 bg-control" onPress={onPress} />
  ) : (
    <Button label="Retry" icon="refresh" variant="secondary" isCompact className="mr-2.5" onPress={onPress} />
  );
}

/**
 * A row of the Uploads tab. `item` is one of buildUploadListItems. The list is virtualized, so each row draws its own
 * part of the group's border. `children` go below the title.
 */
export function QueueRow({ item, picture, title, state, onPress, onRetry, children }) {
  const { errorCode, isFirst, isLast } = item;
  const { width, fontScale } = useWindowDimensions();
  const isLabelHidden = width / fontScale < LABEL_MIN_WIDTH;
  const hasRetryButton = Boolean(errorCode) && !isPersistentFailure(errorCode);
  const borderClassName = `${isFirst ? "rounded-t-xl" : ""} ${isLast ? "rounded-b-xl border-b" : ""}`;

  return (
    <View className={`flex-row items-center border-x border-t border-border ${borderClassName}`}>
      <Touchable className="flex-1 flex-row items-center gap-2.5 p-2.5" onPress={onPress}>
        {picture}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2} maxFontSizeMultiplier={ROW_MAX_FONT_SCALE}>
            {title}
          </Text>
          {children}
        </View>
        {!errorCode && state !== "uploading" && <UploadBadge state={state} isLabelHidden={isLabelHidden} />}
        {isPersistentFailure(errorCode) && <Icon name="chevron-forward" color="muted" />}
      </Touchable>
      {hasRetryButton && <RetryButton isLabelHidden={isLabelHidden} onPress={onRetry} />}
    </View>
  );
}

export function QueueRowDetail({ isError, children }) {
  return (
    <Text
      variant="secondary"
      color={isError ? "danger-text" : "muted"}
      numberOfLines={2}
      maxFontSizeMultiplier={ROW_MAX_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
