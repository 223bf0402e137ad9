import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { sharePhotos } from "../../services/photos/photoSharing";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

export const SHARE_ERROR_MESSAGES = {
  network_error: "Sharing photos that aren’t on this phone needs a connection. Try again when you have signal.",
};

/** `mutation.mutate(photos)` shares their files. `progress` is from 0 to 1. Unmounting cancels the downloads. */
export function useSharePhotos() {
  const adapters = useAdapters();
  const services = useUserServices();
  const abortControllerRef = useRef(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn(photos) {
      abortControllerRef.current = new AbortController();
      setProgress(0);
      return sharePhotos(services, {
        adapters,
        photos,
        signal: abortControllerRef.current.signal,
        onProgress: setProgress,
      });
    },
  });
  return { mutation, progress };
}
