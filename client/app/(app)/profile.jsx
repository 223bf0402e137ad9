import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { DisplayNameRow } from "../../components/profile/DisplayNameRow";
import { EmailRow } from "../../components/profile/EmailRow";
import { PasswordRow } from "../../components/profile/PasswordRow";
import { RowGroup } from "../../components/ui/RowGroup";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { SettingsRow } from "../../components/ui/SettingsRow";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { PLATFORM_PROVIDERS } from "../../utils/auth/platformProviders";

function renderProviderRow(provider) {
  const { name, icon } = PLATFORM_PROVIDERS[provider];
  return <SettingsRow key={provider} icon={icon} label={name} description={`You can sign in with ${name}`} />;
}

export default function ProfileScreen() {
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title="Profile and sign-in" />
      <OfflineBanner message="You’re offline. Changes here need a connection." />
      <ScrollContent>
        <RowGroup title="Profile">
          <DisplayNameRow user={user} />
          <EmailRow user={user} />
        </RowGroup>
        <RowGroup title="Ways to sign in">
          <PasswordRow user={user} />
          {user.platformProviders?.map(renderProviderRow)}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
