import { CompanyRows } from "../../../components/account/CompanyRows";
import { DataRows } from "../../../components/account/DataRows";
import { FullResolutionRow } from "../../../components/account/FullResolutionRow";
import { PlanRows } from "../../../components/account/PlanRows";
import { ProfileCard } from "../../../components/account/ProfileCard";
import { ProfileRow } from "../../../components/account/ProfileRow";
import { SignOutRow } from "../../../components/account/SignOutRow";
import { OfflineBanner } from "../../../components/app/OfflineBanner";
import { Screen } from "../../../components/app/Screen";
import { LegalLinks } from "../../../components/plans/LegalLinks";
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
        <RowGroup>
          <ProfileRow />
        </RowGroup>
        <CompanyRows />
        <PlanRows />
        <DataRows />
        <RowGroup title="This phone">
          <FullResolutionRow />
          <SignOutRow />
        </RowGroup>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}
