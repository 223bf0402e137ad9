import { DRIVE_PROVIDERS } from "../../config/drives";
import { useConnectDrive } from "../../hooks/drives/useDrives";
import { Banner } from "../ui/Banner";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { Spinner } from "../ui/Spinner";

/** One row per provider, which connects a new drive. */
export function ProviderRows({ providers, onConnected }) {
  const connectDrive = useConnectDrive(onConnected);

  function handlePress(provider) {
    if (!connectDrive.isPending) connectDrive.mutate({ provider });
  }

  if (providers.length === 0) {
    const message = "No drives are set up on this Snapline server yet. Ask whoever runs it to add one.";
    return <Banner tone="info" icon="information-circle" message={message} />;
  }
  return (
    <RowGroup title="Connect a drive">
      {providers.map(({ id, name }) => (
        <SettingsRow key={id} icon={DRIVE_PROVIDERS[id].icon} label={name} onPress={() => handlePress(id)}>
          {connectDrive.isPending && connectDrive.variables.provider === id && <Spinner />}
        </SettingsRow>
      ))}
    </RowGroup>
  );
}
