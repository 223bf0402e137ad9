import { useEffect, useEffectEvent, useMemo } from "react";

import { EditorHeader } from "./EditorHeader";
import { useSaveVersion } from "../../hooks/editor/useSaveVersion";
import { useIsOnline } from "../../hooks/useDeviceState";
import { useGoBack } from "../../hooks/useGoBack";
import { useToast } from "../../hooks/useToast";
import { MAX_MARKUP_JSON_LENGTH, serializeMarkup } from "../../utils/editor/markupDocument";
import { VERSION_KIND_LABELS } from "../../utils/photos/versions";
import { UnsavedChangesGuard } from "../app/UnsavedChangesGuard";
import { Button } from "../ui/Button";

const TOO_LARGE_MESSAGE = "That’s more drawing than one photo can hold. Delete some of it, then save.";
const SAVE_ERROR_MESSAGE = "Couldn’t save. Your changes are still here. Free up space on this phone and try again.";

/** What both editors share: the header, saving `editor.markup` as a version of `kind`, and the guard on leaving. */
export function EditorLayout({ kind, source, editor: { history, markup }, children }) {
  const goBack = useGoBack();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { saveVersion, isPending, isSuccess } = useSaveVersion(source);
  const initialMarkupJson = useMemo(() => serializeMarkup(source.markup), [source.markup]);
  const markupJson = useMemo(() => serializeMarkup(markup), [markup]);
  const isDirty = markupJson !== initialMarkupJson;

  function handleSave() {
    const showError = (message) => showToast({ message, isError: true });
    if (markupJson.length > MAX_MARKUP_JSON_LENGTH) showError(TOO_LARGE_MESSAGE);
    else saveVersion({ kind, markup }, { onError: () => showError(SAVE_ERROR_MESSAGE) });
  }

  const handleSaved = useEffectEvent(() => {
    showToast({ message: `${VERSION_KIND_LABELS[kind]} saved${isOnline ? "" : ". It uploads when you have signal."}` });
    goBack();
  });

  // An effect runs after the render that disables the guard.
  useEffect(() => {
    if (isSuccess) handleSaved();
  }, [isSuccess]);

  return (
    <>
      <EditorHeader history={history}>
        <Button label="Save" isCompact isDisabled={!isDirty} isLoading={isPending || isSuccess} onPress={handleSave} />
      </EditorHeader>
      {children}
      <UnsavedChangesGuard isEnabled={isDirty && !isSuccess} subject={`this ${kind}`} />
    </>
  );
}
