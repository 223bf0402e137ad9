import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { CompanyForm } from "../../components/company/CompanyForm";
import { ListSkeleton } from "../../components/ui/ListSkeleton";
import { QueryFallback } from "../../components/ui/QueryFallback";
import { useCompany } from "../../hooks/account/useCompany";

export default function CompanyScreen() {
  const query = useCompany();
  return (
    <Screen>
      <ScreenHeader title="Company Settings" />
      <OfflineBanner message="You’re offline. Saving needs a connection." />
      {query.data ? (
        <CompanyForm company={query.data} />
      ) : (
        <QueryFallback
          query={query}
          subject="your company"
          skeleton={<ListSkeleton label="Loading company" rowCount={1} />}
        />
      )}
    </Screen>
  );
}
