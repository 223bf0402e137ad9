import { RAISED_SHADOW } from "../../config/theme";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** A line of text over the map. With `onPress` it is a button. */
export function MapNotice({ icon, message, onPress }) {
  return (
    <Card className="min-h-12 flex-row items-center gap-2 px-3 py-1" style={{ boxShadow: RAISED_SHADOW }} onPress={onPress}>
      <Icon name={icon} color="accent-text" />
      <Text variant="label" maxFontSizeMultiplier={1.3} className="flex-1">
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" color="muted" />}
    </Card>
  );
}
