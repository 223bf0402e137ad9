import { useState } from "react";
import { View } from "react-native";

import { FolderList } from "./FolderList";
import { NewFolderSheet } from "./NewFolderSheet";
import { DRIVE_PROVIDERS, ROOT_FOLDER_REF } from "../../config/drives";
import { useDriveFolders } from "../../hooks/drives/useDriveFolders";
import { useReconnectAction } from "../../hooks/drives/useDrives";
import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../ui/Banner";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

const EMPTY_MESSAGES = {
  sites: "No sites found. Try another word, or ask your IT admin for access.",
  libraries: "This site has no document libraries.",
  folders: "No folders in here yet.",
};

function getListKind(provider, parent) {
  if (!parent && provider.hasSites) return "sites";
  return parent?.kind === "site" ? "libraries" : "folders";
}

/** The content of the last folder of `path`, and the button that applies `action` to it. */
export function FolderBrowser({ drive, path, action, onPathChange }) {
  const provider = DRIVE_PROVIDERS[drive.provider];
  const parent = path.at(-1);
  const parentRef = parent?.ref ?? ROOT_FOLDER_REF;
  const destination = { driveId: drive.id, folderRef: parentRef };
  const listKind = getListKind(provider, parent);
  const [siteSearch, setSiteSearch] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const { createFolder, ...list } = useDriveFolders({ driveId: drive.id, parentRef, siteSearch });
  const reconnectAction = useReconnectAction({ provider: drive.provider, driveId: drive.id });
  const openFolder = (folder) => onPathChange([...path, folder]);

  if (list.query.error?.code === "drive_reconnect_required") {
    const message = getErrorMessage(list.query.error);
    return (
      <EmptyState
        icon="unlink"
        title={`No access to ${drive.providerName}`}
        message={message}
        action={reconnectAction}
      />
    );
  }
  return (
    <>
      {listKind === "sites" && (
        <View className="w-full max-w-content self-center px-4 py-2">
          <TextField
            label="Find a site"
            icon="search"
            placeholder="Site name"
            defaultValue={siteSearch}
            enterKeyHint="search"
            autoCorrect={false}
            onChangeText={(text) => text === "" && setSiteSearch("")}
            onSubmitEditing={({ nativeEvent }) => setSiteSearch(nativeEvent.text)}
          />
        </View>
      )}
      <FolderList
        key={parentRef}
        {...list}
        subject={`the ${listKind}`}
        emptyMessage={EMPTY_MESSAGES[listKind]}
        hint={parent ? undefined : provider.rootHint}
        onOpen={openFolder}
        onCreate={listKind === "folders" ? () => setIsCreating(true) : undefined}
      />
      {listKind === "folders" && (
        <BottomBar>
          {action.mutation.error && <Banner message={getErrorMessage(action.mutation.error)} />}
          {!action.mutation.error && action.getHint && (
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
              {action.getHint(destination)}
            </Text>
          )}
          <Button
            label={action.label}
            icon={action.icon}
            isLoading={action.mutation.isPending}
            isDisabled={!list.query.data}
            onPress={() => action.mutation.mutate(destination, { onSuccess: action.onSuccess })}
          />
        </BottomBar>
      )}
      <NewFolderSheet
        isOpen={isCreating}
        onSubmit={(name) => createFolder(name).then(openFolder)}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
