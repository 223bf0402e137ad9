import { BlocksSkeleton } from "../../components/account/BlocksSkeleton";
import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { AccountDeletion } from "../../components/deletion/AccountDeletion";
import { QueryFallback } from "../../components/ui/QueryFallback";
import { useAccountDeletionPreview } from "../../hooks/account/useAccountDeletion";

export default function DeleteAccountScreen() {
  const query = useAccountDeletionPreview();
  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      {query.data && <OfflineBanner message="You’re offline. Deleting needs a connection." />}
      {query.data ? (
        <AccountDeletion preview={query.data} />
      ) : (
        <QueryFallback
          query={query}
          subject="your account"
          skeleton={
            <BlocksSkeleton
              label="Loading your account"
              blockClassNames={["h-11", "h-4 w-1/3", "h-32", "h-4 w-1/2", "h-28"]}
            />
          }
        />
      )}
    </Screen>
  );
}
