import { useRouter } from "expo-router";

import { useCurrentUser } from "../../hooks/useCurrentUser";
import { Badge } from "../ui/Badge";
import { SettingsRow } from "../ui/SettingsRow";

export function ProfileRow() {
  const router = useRouter();
  const { isEmailVerified } = useCurrentUser();
  return (
    <SettingsRow icon="person-outline" label="Profile and sign-in" onPress={() => router.navigate("/profile")}>
      {isEmailVerified === false && <Badge tone="warning" label="Verify email" />}
    </SettingsRow>
  );
}
