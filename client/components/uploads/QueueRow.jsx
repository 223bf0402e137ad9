import { View } from "react-native";

import { UploadBadge } from "../photo/UploadBadge";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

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
          <View className="flex-row">
            <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
              {name}
            </Text>
            {time && (
              <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink-0">
                , {time}
              </Text>
            )}
          </View>
          {children}
        </View>
      </Touchable>
      {item.errorCode && <Button label="Retry" icon="refresh" variant="secondary" isCompact onPress={onRetry} />}
      {!item.errorCode && state !== "uploading" && <UploadBadge state={state} />}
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
