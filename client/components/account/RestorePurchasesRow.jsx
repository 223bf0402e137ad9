import { useRestorePurchases } from "../../hooks/plans/useRestorePurchases";
import { SettingsRow } from "../ui/SettingsRow";
import { Spinner } from "../ui/Spinner";

export function RestorePurchasesRow() {
  const { restorePurchases, isRestoring } = useRestorePurchases();
  return (
    <SettingsRow icon="receipt-outline" label="Restore purchases" onPress={restorePurchases}>
      {isRestoring && <Spinner />}
    </SettingsRow>
  );
}
