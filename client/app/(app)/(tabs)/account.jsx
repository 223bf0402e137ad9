import { ProfileCard } from "../../../components/account/ProfileCard";
import { SignOutRow } from "../../../components/account/SignOutRow";
import { OfflineBanner } from "../../../components/app/OfflineBanner";
import { Screen } from "../../../components/app/Screen";
import { PageHeader } from "../../../components/ui/PageHeader";
import { RowGroup } from "../../../components/ui/RowGroup";
import { ScrollContent } from "../../../components/ui/ScrollContent";

export default function AccountScreen() {
  return (
    <Screen hasTabBar>
      <OfflineBanner />
      <PageHeader title="Account" />
      <ScrollContent>
        <ProfileCard />
        <RowGroup title="This phone">
          <SignOutRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
