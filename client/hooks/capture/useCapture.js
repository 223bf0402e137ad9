import { useMutation } from "@tanstack/react-query";

import { LOW_SPACE_BYTES } from "../../config/constants";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

/** A mutation that takes `{ project, tags }`, takes a picture with the preview in `cameraRef` and saves it. */
export function useCapture({ cameraRef, readSample, onSaved }) {
  const { files, haptics } = useAdapters();
  const { capturePipeline, preferencesStore } = useUserServices();
  const showToast = useToast();

  return useMutation({
    mutationFn({ project, tags }) {
      const { isFullResolution } = preferencesStore.getState();
      const { takePicture } = cameraRef.current;
      haptics.playShutter();
      return capturePipeline.capturePhoto({ takePicture, project, tags, isFullResolution, ...readSample() });
    },
    onSuccess(record) {
      preferencesStore.setState({ lastProjectId: record.projectId });
      onSaved(record);
    },
    onError() {
      const advice = files.getFreeBytes() < LOW_SPACE_BYTES ? "Free up space on this phone first." : "Take it again.";
      haptics.playError();
      showToast({ message: `That photo wasn’t saved. ${advice}`, isError: true });
    },
  });
}
