import { useState } from "react";

import { EditorHeader } from "./EditorHeader";
import { EditorInputLoader } from "./EditorInputLoader";
import { EditorSkeleton } from "./EditorSkeleton";
import { useDecodedOriginal } from "../../hooks/editor/useOriginalImage";
import { DarkScreen } from "../app/DarkScreen";
import { ErrorState } from "../ui/ErrorState";

function DecodedEditor({ Editor, input: { photo, markup, originalPath }, onRetry }) {
  const { original, fontSet, error } = useDecodedOriginal(photo.id, originalPath);
  if (original) return <Editor source={{ photo, markup, original, fontSet }} />;
  return (
    <>
      <EditorHeader />
      {error ? (
        <ErrorState
          title="Couldn’t open this photo"
          message="Its file on this phone is unreadable, or the phone is short of memory. Close other apps and try again."
          onRetry={onRetry}
        />
      ) : (
        <EditorSkeleton />
      )}
    </>
  );
}

/**
 * Loads the route's photo and shows `<Editor source />`. The input is kept once it has loaded, so that a teammate's
 * change or a lost connection cannot discard unsaved work.
 */
export function EditorScreen({ Editor }) {
  const [input, setInput] = useState(null);
  return (
    <DarkScreen>
      {input ? (
        <DecodedEditor Editor={Editor} input={input} onRetry={() => setInput(null)} />
      ) : (
        <>
          <EditorHeader />
          <EditorInputLoader onLoad={setInput} />
        </>
      )}
    </DarkScreen>
  );
}
