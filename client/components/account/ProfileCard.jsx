import { View } from "react-native";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { PlanSummary } from "../plans/PlanSummary";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

export function ProfileCard() {
  const { displayName, email } = useCurrentUser();
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} size={52} />
        <View className="flex-1">
          <Text variant="header" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.4}>
            {email}
          </Text>
        </View>
      </View>
      <PlanSummary />
    </Card>
  );
}
