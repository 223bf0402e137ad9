import { useMutation, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { disconnectDrive, listDrives } from "../../api/drives";
import { authorizeDrive, completeDriveAuthorization } from "../../services/driveAuthorization";
import { CONNECTION_ERROR_MESSAGES } from "../../utils/drives/driveMessages";
import { getErrorMessage } from "../../utils/errorMessages";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

/** Every query whose data depends on a drive's connection has this key segment. */
export const DRIVES_KEY_SEGMENT = "drives";

export const invalidateDriveQueries = (queryClient) =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(DRIVES_KEY_SEGMENT) });

/** `data` has the user's drives as `items`, and the server's `providers`. */
export function useDrives() {
  const { http } = useUserServices();
  return useQuery({ queryKey: [DRIVES_KEY_SEGMENT], queryFn: () => listDrives(http) });
}

/** False once it is known that the server offers no provider and the user has no drive. */
export function useAreDrivesAvailable() {
  const { data } = useDrives();
  return !data || data.providers.length > 0 || data.items.length > 0;
}

function useConnectionMutation(mutationFn, onConnected) {
  const { queryClient } = useUserServices();
  const showToast = useToast();
  return useMutation({
    mutationFn,
    async onSuccess(drive) {
      if (!drive) return;
      showToast({ message: `${drive.providerName} connected` });
      await invalidateDriveQueries(queryClient);
      onConnected?.(drive);
    },
    onError: (error) => showToast({ message: getErrorMessage(error, CONNECTION_ERROR_MESSAGES), isError: true }),
  });
}

/** `mutate({ provider, driveId? })` opens the provider's consent page, and reports the result in a toast. */
export function useConnectDrive(onConnected) {
  const { authBrowser } = useAdapters();
  const { http } = useUserServices();
  return useConnectionMutation((request) => authorizeDrive({ http, authBrowser }, request), onConnected);
}

/** Completes an authorization from the route's parameters, which have it when no browser session awaited it. */
export function useDriveReturnLink() {
  const { http } = useUserServices();
  const { state, code, error } = useLocalSearchParams();
  const { mutate } = useConnectionMutation((parameters) => completeDriveAuthorization(http, parameters));

  useEffect(() => {
    if (state) mutate({ state, code, error });
  }, [mutate, state, code, error]);
}

export function useDisconnectDrive(drive) {
  const { http, queryClient } = useUserServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => disconnectDrive(http, drive.id),
    onSuccess() {
      showToast({ message: `${drive.providerName} disconnected` });
      invalidateDriveQueries(queryClient);
    },
  });
}

/** The props of a Button, or the `action` of an EmptyState, that reconnects a drive. */
export function useReconnectAction({ provider, driveId }, { onReconnected } = {}) {
  const { mutate, isPending } = useConnectDrive(onReconnected);
  return { label: "Reconnect drive", icon: "link", isLoading: isPending, onPress: () => mutate({ provider, driveId }) };
}
