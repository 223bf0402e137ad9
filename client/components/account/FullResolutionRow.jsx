import { usePreference } from "../../hooks/usePreference";
import { SettingsRow } from "../ui/SettingsRow";
import { Switch } from "../ui/Switch";

export function FullResolutionRow() {
  const [isFullResolution, setIsFullResolution] = usePreference("isFullResolution");
  return (
    <SettingsRow
      icon="scan-outline"
      label="Full resolution"
      description="More detail, but slower uploads and more storage"
    >
      <Switch label="Full resolution" value={isFullResolution} onChange={setIsFullResolution} />
    </SettingsRow>
  );
}
