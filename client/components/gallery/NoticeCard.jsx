import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** A notice that stays in view beside photos, so its text size is limited. With `onPress` it is a button. */
export function NoticeCard({ icon, message, style, onPress }) {
  return (
    <Card className="min-h-12 flex-row items-center gap-2 px-3 py-1.5" style={style} onPress={onPress}>
      <Icon name={icon} size={18} color="accent-text" />
      <Text variant="label" maxFontSizeMultiplier={1.3} className="flex-1">
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </Card>
  );
}
