import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "./useAdapters";
import { useUserServices } from "./useSession";
import { useToast } from "./useToast";

/** A mutation that takes a picture with the preview in `cameraRef` and saves it to the project that it is given. */
export function useCapture({ cameraRef, readSample }) {
  const { haptics } = useAdapters();
  const { capturePipeline, preferencesStore } = useUserServices();
  const showToast = useToast();

  return useMutation({
    async mutationFn(project) {
      const sample = readSample();
      haptics.playShutter();
      const frameUri = await cameraRef.current.takePicture();
      await capturePipeline.saveCapture({ frameUri, project, ...sample });
      preferencesStore.setState({ lastProjectId: project.id });
    },
    onError() {
      haptics.playError();
      showToast({ message: "That photo wasn’t saved. Take it again.", isError: true });
    },
  });
}
