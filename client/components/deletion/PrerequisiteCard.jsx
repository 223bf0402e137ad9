import { View } from "react-native";

import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Card } from "../ui/Card";
import { IconCircle } from "../ui/IconCircle";
import { RowText } from "../ui/RowText";

/** Something to resolve before the account can be deleted. Each of `actions` holds the props of a Button. */
export function PrerequisiteCard({ icon, label, description, actions }) {
  return (
    <Card className="gap-2 p-3.5 pb-2.5">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} size={40} />
        <RowText label={label} description={description} />
      </View>
      <ButtonRow>
        {actions.map((action) => (
          <Button key={action.label} isCompact {...action} />
        ))}
      </ButtonRow>
    </Card>
  );
}
