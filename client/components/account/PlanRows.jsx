import { useRouter } from "expo-router";

import { RestorePurchasesRow } from "./RestorePurchasesRow";
import { usePlan } from "../../hooks/plans/usePlan";
import { useAdapters } from "../../hooks/useAdapters";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";

export function PlanRows() {
  const router = useRouter();
  const { appStore } = useAdapters();
  const subscription = usePlan().data?.subscription;
  return (
    <RowGroup title="Plan">
      <SettingsRow icon="people-outline" label="Team seats" onPress={() => router.navigate("/seats")} />
      {subscription?.isFromStore && (
        <SettingsRow
          icon="card-outline"
          label="Manage or cancel subscription"
          onPress={appStore.openSubscriptionSettings}
        />
      )}
      <RestorePurchasesRow />
    </RowGroup>
  );
}
