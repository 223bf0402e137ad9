import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { canUpgradeResolve } from "../../utils/plans/planLimits";
import { formatFailure } from "../../utils/uploads/uploadFailures";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

/** The top of a sheet: why something was not accepted, and Upgrade when that resolves it. */
export function FailureReason({ errorCode, onCloseSheet }) {
  const openPaywall = useOpenPaywall();

  function handleUpgrade() {
    onCloseSheet();
    openPaywall(errorCode);
  }

  if (!errorCode) return null;
  return (
    <>
      <Banner message={formatFailure(errorCode)} />
      {canUpgradeResolve(errorCode) && <Button label="Upgrade" onPress={handleUpgrade} />}
    </>
  );
}
