import { View } from "react-native";

import { describeInvitation } from "../../utils/members/invitations";
import { Card } from "../ui/Card";
import { IconCircle } from "../ui/IconCircle";
import { RowText } from "../ui/RowText";

/** `children` go below the summary. */
export function InvitationCard({ invitation, children }) {
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="mail-open-outline" size={44} />
        <RowText label={invitation.projectName} description={describeInvitation(invitation)} />
      </View>
      {children}
    </Card>
  );
}
