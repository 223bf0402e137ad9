import { useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useState } from "react";

import { EditorSkeleton } from "./EditorSkeleton";
import { useOriginalFile } from "../../hooks/editor/useOriginalImage";
import { useVersions } from "../../hooks/editor/useVersions";
import { usePhoto } from "../../hooks/photos/usePhoto";
import { EMPTY_MARKUP, parseMarkup } from "../../utils/editor/markupDocument";
import { getErrorMessage } from "../../utils/errorMessages";
import { EmptyState } from "../ui/EmptyState";
import { QueryFallback } from "../ui/QueryFallback";

function VersionLoader({ photo, initialVersionId, onLoad }) {
  const { query: versionsQuery, versions, currentPhoto } = useVersions(photo);
  const { query: fileQuery, progress, path: originalPath } = useOriginalFile(photo);
  const [versionId, setVersionId] = useState(initialVersionId ?? currentPhoto.currentVersionId);
  const version = versions.find(({ id }) => id === versionId);
  const markupJson = version?.markupJson;
  const isOriginal = versionId === photo.id;
  const markup = useMemo(() => (isOriginal ? EMPTY_MARKUP : parseMarkup(markupJson)), [isOriginal, markupJson]);
  const originalAction = { label: "Start from the original", onPress: () => setVersionId(photo.id) };

  useEffect(() => {
    if (markup && originalPath) onLoad({ photo, markup, originalPath });
  }, [markup, onLoad, originalPath, photo]);

  if (!originalPath && fileQuery.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This photo isn’t on your phone"
        message="It opens here as soon as you have signal. Photos that you took on this phone in the last 7 days work without signal."
      />
    );
  }
  if (!originalPath) {
    const skeleton = <EditorSkeleton isDownloading={fileQuery.isFetching} progress={progress} />;
    return <QueryFallback query={fileQuery} subject="the full-size photo" skeleton={skeleton} />;
  }
  if (markup) return <EditorSkeleton />;
  if (version) {
    return (
      <EmptyState
        icon="layers-outline"
        title="Can’t change this version"
        message="It was saved by a newer Snapline or by another app. Update Snapline, or start from the original. This version is kept either way."
        action={originalAction}
      />
    );
  }
  // With a weak signal the phone reports a connection, and requests fail.
  if (versionsQuery.isPaused || versionsQuery.error?.code === "network_error") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="The latest changes aren’t on your phone"
        message="Come back when you have signal, or start from the original now. Every version is kept."
        action={originalAction}
      />
    );
  }
  const isListFresh = versionsQuery.isFetchedAfterMount || !versionsQuery.isFetching;
  if (isListFresh && !versionsQuery.isError) {
    return (
      <EmptyState
        icon="layers-outline"
        title="Can’t find this version"
        message="It may have been discarded before it uploaded."
        action={originalAction}
      />
    );
  }
  return <QueryFallback query={versionsQuery} subject="the latest changes" skeleton={<EditorSkeleton />} />;
}

/** Calls `onLoad({ photo, markup, originalPath })` for the route's version, or says why it cannot be edited now. */
export function EditorInputLoader({ onLoad }) {
  const { photoId, versionId } = useLocalSearchParams();
  const { query, photo } = usePhoto(photoId);

  if (!photo) return <QueryFallback query={query} subject="this photo" skeleton={<EditorSkeleton />} />;
  if (!photo.canEdit) {
    return <EmptyState icon="eye-outline" title="View only" message={getErrorMessage({ code: "role_forbidden" })} />;
  }
  return <VersionLoader photo={photo} initialVersionId={versionId} onLoad={onLoad} />;
}
