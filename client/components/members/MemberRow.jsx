import { View } from "react-native";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { describeMember, getMemberName } from "../../utils/members/members";
import { ROLES } from "../../utils/members/roles";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { IconCircle } from "../ui/IconCircle";
import { RowText } from "../ui/RowText";
import { Touchable } from "../ui/Touchable";

export function MemberRow({ member, onPress }) {
  const isCurrentUser = useCurrentUser().id === member.userId;
  const isPressable = member.canManage && !isCurrentUser;
  const Container = isPressable ? Touchable : View;
  const name = getMemberName(member);
  const { label, tone } = ROLES[member.role];
  return (
    <Container className="min-h-16 flex-row items-center gap-3 px-3 py-2.5" onPress={isPressable ? onPress : undefined}>
      {member.status === "invited" ? <IconCircle icon="mail-outline" size={40} /> : <Avatar name={name} />}
      <RowText
        label={isCurrentUser ? `${name} (you)` : name}
        description={describeMember(member)}
        accessory={<Badge label={label} tone={tone} />}
      />
    </Container>
  );
}
