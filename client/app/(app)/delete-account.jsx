import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { AccountDeletion } from "../../components/deletion/AccountDeletion";
import { ListSkeleton } from "../../components/ui/ListSkeleton";
import { QueryFallback } from "../../components/ui/QueryFallback";
import { useAccountDeletionPreview } from "../../hooks/account/useAccountDeletion";

export default function DeleteAccountScreen() {
  const query = useAccountDeletionPreview();
  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <OfflineBanner message="You’re offline. Deleting needs a connection." />
      {query.data ? (
        <AccountDeletion preview={query.data} />
      ) : (
        <QueryFallback
          query={query}
          subject="your account"
          skeleton={<ListSkeleton label="Loading your account" rowCount={3} />}
        />
      )}
    </Screen>
  );
}
