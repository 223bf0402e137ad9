import { useMutation, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import { deleteLogo, getCompany, getLogoUrl, updateCompany, uploadLogo } from "../../api/company";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

const COMPANY_KEY = ["company"];
// The size that the server keeps. A PNG of this size is below the upload limit even without compression.
const LOGO_MAX_EDGE_PX = 1024;

export function useCompany() {
  const { http } = useUserServices();
  return useQuery({ queryKey: COMPANY_KEY, queryFn: () => getCompany(http) });
}

/** `sendRequest(http, variables)` resolves to the changed company, or to undefined when nothing changed. */
function useCompanyMutation(sendRequest) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(http, variables),
    onSuccess: (company) => queryClient.setQueryData(COMPANY_KEY, company),
  });
}

export const useUpdateCompany = () => useCompanyMutation(updateCompany);
export const useDeleteLogo = () => useCompanyMutation(deleteLogo);

export function useChooseLogo() {
  const { imagePicker } = useAdapters();
  return useCompanyMutation(async (http) => {
    const filePart = await imagePicker.pickImage({ maxEdgePx: LOGO_MAX_EDGE_PX });
    return filePart ? uploadLogo(http, filePart) : undefined;
  });
}

/** The expo-image source of the user's logo. */
export function useLogoSource(logoVersion) {
  const { http, tokenManager } = useUserServices();
  const accessToken = useStore(tokenManager.store, (state) => state.accessToken);
  return useMemo(
    () => ({
      uri: getLogoUrl(http, logoVersion),
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: logoVersion,
    }),
    [accessToken, http, logoVersion],
  );
}
