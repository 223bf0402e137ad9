import { useState } from "react";

import { DriveChoices } from "./DriveChoices";
import { DriveRowsSkeleton } from "./DriveRowsSkeleton";
import { FolderBreadcrumbs } from "./FolderBreadcrumbs";
import { FolderBrowser } from "./FolderBrowser";
import { useDrives } from "../../hooks/drives/useDrives";
import { useBackButton } from "../../hooks/useBackButton";
import { ScreenHeader } from "../app/ScreenHeader";
import { QueryFallback } from "../ui/QueryFallback";

/**
 * The content of a screen that chooses a drive, unless `fixedDriveId` does, and then a folder.
 * `action` is `{ label, icon, getHint?, mutation, onSuccess? }`. `getHint` and the mutation receive
 * `{ driveId, folderRef }`.
 */
export function DestinationPicker({ title, fixedDriveId, action }) {
  const query = useDrives();
  const [chosenDriveId, setChosenDriveId] = useState(null);
  // The opened folders below the drive's top level, outermost first.
  const [path, setPath] = useState([]);
  const drive = query.data?.items.find(({ id }) => id === (chosenDriveId ?? fixedDriveId));
  const hasPreviousStep = path.length > 0 || chosenDriveId !== null;

  function handlePathChange(nextPath) {
    if (action.mutation.isError) action.mutation.reset();
    setPath(nextPath);
  }

  function handleDriveChoice({ id }) {
    handlePathChange([]);
    setChosenDriveId(id);
  }

  function handleBack() {
    if (path.length > 0) handlePathChange(path.slice(0, -1));
    else setChosenDriveId(null);
  }

  useBackButton(hasPreviousStep, handleBack);

  return (
    <>
      <ScreenHeader
        title={drive ? "Choose a folder" : title}
        subtitle={drive?.accountEmail}
        onBack={hasPreviousStep ? handleBack : undefined}
      />
      {drive && (
        <>
          <FolderBreadcrumbs drive={drive} path={path} onPathChange={handlePathChange} />
          <FolderBrowser drive={drive} path={path} action={action} onPathChange={handlePathChange} />
        </>
      )}
      {!drive && query.data && (
        <DriveChoices drives={query.data.items} providers={query.data.providers} onChoose={handleDriveChoice} />
      )}
      {!query.data && (
        <QueryFallback query={query} subject="your drives" skeleton={<DriveRowsSkeleton label="Loading drives" />} />
      )}
    </>
  );
}
