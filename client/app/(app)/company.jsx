import { BlocksSkeleton } from "../../components/account/BlocksSkeleton";
import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { CompanyForm } from "../../components/company/CompanyForm";
import { QueryFallback } from "../../components/ui/QueryFallback";
import { useCompany } from "../../hooks/account/useCompany";

export default function CompanyScreen() {
  const query = useCompany();
  return (
    <Screen>
      <ScreenHeader title="Company settings" />
      {query.data && <OfflineBanner message="You’re offline. Saving needs a connection." />}
      {query.data ? (
        <CompanyForm company={query.data} />
      ) : (
        <QueryFallback
          query={query}
          subject="your company"
          skeleton={
            <BlocksSkeleton label="Loading company" blockClassNames={["h-4 w-1/3", "h-28", "h-12", "h-16", "h-16"]} />
          }
        />
      )}
    </Screen>
  );
}
