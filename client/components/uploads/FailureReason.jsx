import { useOpenPaywall } from "../../hooks/usePaywall";
import { canUpgradeResolve } from "../../utils/planLimits";
import { formatFailure } from "../../utils/uploadFailures";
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
