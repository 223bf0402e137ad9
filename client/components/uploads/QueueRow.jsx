import { useWindowDimensions, View } from "react-native";

import { UploadBadge } from "../photo/UploadBadge";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

// The window width, at the default font scale, from which a label fits beside the title.
const LABEL_MIN_WIDTH = 375;

function RowAccessory({ errorCode, state, onRetry }) {
  const { width, fontScale } = useWindowDimensions();
  const isLabelHidden = width / fontScale < LABEL_MIN_WIDTH;
  if (!errorCode) return state !== "uploading" && <UploadBadge state={state} isLabelHidden={isLabelHidden} />;
  if (isLabelHidden)
    return <IconButton icon="refresh" label="Retry" size={20} className="bg-control" onPress={onRetry} />;
  return <Button label="Retry" icon="refresh" variant="secondary" isCompact onPress={onRetry} />;
}

/**
 * A row of the Uploads tab. `item` is one of buildUploadListItems. The list is virtualized, so each row draws its own
 * part of the group's border. `children` go below the title.
 */
export function QueueRow({ item, picture, name, time, state, onPress, onRetry, children }) {
  const borderClassName = `${item.isFirst ? "rounded-t-xl" : ""} ${item.isLast ? "rounded-b-xl border-b" : ""}`;
  return (
    <View className={`flex-row items-center border-x border-t border-border pr-2.5 ${borderClassName}`}>
      <Touchable className="flex-1 flex-row items-center gap-3 p-2.5" onPress={onPress}>
        {picture}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-baseline gap-1.5">
            <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
              {name}
            </Text>
            {time && (
              <Text
                variant="secondary"
                weight="medium"
                color="text-secondary"
                maxFontSizeMultiplier={1.3}
                className="shrink-0"
              >
                {time}
              </Text>
            )}
          </View>
          {children}
        </View>
      </Touchable>
      <RowAccessory errorCode={item.errorCode} state={state} onRetry={onRetry} />
    </View>
  );
}

export function QueueRowDetail({ isError, children }) {
  return (
    <Text variant="secondary" color={isError ? "danger-text" : "muted"} numberOfLines={2}>
      {children}
    </Text>
  );
}
