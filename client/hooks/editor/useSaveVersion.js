import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { renderVersion } from "../../services/editor/versionRenderer";
import { serializeMarkup } from "../../utils/editor/markupDocument";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

// Rendering blocks the JavaScript thread, so the Save button first gets time to show its progress.
const RENDER_DELAY_MS = 50;

/** `saveVersion({ kind, markup })` renders a version and adds it to the upload queue. It needs no connection. */
export function useSaveVersion({ photo, original, fontSet }) {
  const { crashReporter, crypto } = useAdapters();
  const { uploadQueue } = useUserServices();
  // A second tap can arrive before the render in which `isPending` is true.
  const hasStartedRef = useRef(false);

  const { mutate, isPending, isSuccess } = useMutation({
    async mutationFn({ kind, markup }) {
      await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
      const { bytes, width, height } = renderVersion({ original, markup, photo, fontSet });
      const ids = { id: crypto.generateUuid(), photoId: photo.id, projectId: photo.projectId };
      await uploadQueue.enqueueVersion({ ...ids, kind, width, height, markupJson: serializeMarkup(markup) }, bytes);
    },
    onError(error) {
      hasStartedRef.current = false;
      crashReporter.reportError(error);
    },
  });

  function saveVersion(version, mutateOptions) {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    mutate(version, mutateOptions);
  }

  return { saveVersion, isPending, isSuccess };
}
