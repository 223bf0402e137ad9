import { LOW_SPACE_BYTES } from "../../config/constants";
import { useAdapters } from "../../hooks/useAdapters";
import { usePolledValue } from "../../hooks/usePolledValue";
import { formatBytes } from "../../utils/byteSizes";
import { Banner } from "../ui/Banner";

export function LowSpaceBanner() {
  const freeBytes = usePolledValue(useAdapters().files.getFreeBytes, { intervalMs: 5_000, initialValue: Infinity });
  if (freeBytes >= LOW_SPACE_BYTES) return null;
  const message = `Only ${formatBytes(freeBytes)} left on this phone. Free up space to keep shooting.`;
  return <Banner tone="warning" icon="warning" message={message} />;
}
