import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "./useAdapters";
import { useUserServices } from "./useSession";
import { renderVersion } from "../services/versionRenderer";
import { serializeMarkup } from "../utils/markupDocument";

// Rendering blocks the JavaScript thread, so the Save button first gets time to show its progress.
const RENDER_DELAY_MS = 50;

/** A mutation that renders `{ kind, markup }` and adds the result to the upload queue. It needs no connection. */
export function useSaveVersion({ photo, original, fontSet }) {
  const { crashReporter, crypto } = useAdapters();
  const { uploadQueue } = useUserServices();

  return useMutation({
    async mutationFn({ kind, markup }) {
      await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
      const { bytes, width, height } = renderVersion({ original, markup, photo, fontSet });
      const ids = { id: crypto.generateUuid(), photoId: photo.id, projectId: photo.projectId };
      await uploadQueue.enqueueVersion({ ...ids, kind, width, height, markupJson: serializeMarkup(markup) }, bytes);
    },
    onError: (error) => crashReporter.reportError(error),
  });
}
