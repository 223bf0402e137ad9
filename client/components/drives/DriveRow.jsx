import { DRIVE_PROVIDERS } from "../../config/drives";
import { SettingsRow } from "../ui/SettingsRow";

/** The provider and account of `drive`, which can also be a drive link. The other props are those of SettingsRow. */
export function DriveRow({ drive: { provider, providerName, accountEmail }, ...rowProps }) {
  return (
    <SettingsRow icon={DRIVE_PROVIDERS[provider].icon} label={providerName} description={accountEmail} {...rowProps} />
  );
}
