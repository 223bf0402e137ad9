import { useAdapters } from "../useAdapters";
import { useDevicePermission } from "./useDevicePermission";
import { usePolledValue } from "../usePolledValue";

/** The location permission together with the phone's location switch. `enableLocation()` asks for what is missing. */
export function useLocationAccess() {
  const { location, systemSettings } = useAdapters();
  const { status, isGranted, requestPermission } = useDevicePermission(location);
  const isServiceEnabled = usePolledValue(location.isServiceEnabled, { intervalMs: 2_000, initialValue: true });

  function enableLocation() {
    if (isGranted) return location.requestService();
    return status === "blocked" ? systemSettings.openAppSettings() : requestPermission();
  }

  return { permissionStatus: status, isAvailable: isGranted && isServiceEnabled, enableLocation };
}
