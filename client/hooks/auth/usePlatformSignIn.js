import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "../useAdapters";
import { useAuthentication } from "./useAuthentication";
import { listPlatformProviders, signInWithPlatform } from "../../api/auth";
import { requestPlatformCredential } from "../../services/auth/platformCredentials";
import { displayNameSchema } from "../../utils/auth/authSchemas";
import { useCurrentUser } from "../useCurrentUser";
import { useSession } from "../useSession";

/** The providers that the server has configured and this phone supports. Until it answers, `placeholder`. */
export function useAvailableProviders(placeholder = []) {
  const { platformSignIn } = useAdapters();
  const { anonymousHttp } = useSession();

  async function listAvailableProviders() {
    const providers = await listPlatformProviders(anonymousHttp);
    const availabilities = await Promise.all(providers.map((provider) => platformSignIn[provider].isAvailable()));
    return providers.filter((_provider, index) => availabilities[index]);
  }

  return useQuery({ queryKey: ["platformProviders"], queryFn: listAvailableProviders }).data ?? placeholder;
}

/** The available providers that sign in as the current user. */
export function useLinkedProviders() {
  const { platformProviders = [] } = useCurrentUser();
  return useAvailableProviders(platformProviders).filter((provider) => platformProviders.includes(provider));
}

/** Returns `requestCredential(provider)`. */
export function useRequestPlatformCredential() {
  const { platformSignIn } = useAdapters();
  const { anonymousHttp } = useSession();
  return (provider) => requestPlatformCredential({ http: anonymousHttp, platformSignIn }, provider);
}

export function usePlatformSignIn() {
  const { keyValueStorage } = useAdapters();
  const requestCredential = useRequestPlatformCredential();
  return useAuthentication(async (http, provider) => {
    const credential = await requestCredential(provider);
    // Apple provides the name only once, so it is stored until the server has received it.
    const nameKey = `platformDisplayName/${provider}`;
    if (credential.displayName) await keyValueStorage.setValue(nameKey, credential.displayName);
    const storedName = await keyValueStorage.getValue(nameKey);
    const displayName = displayNameSchema.isValidSync(storedName) ? storedName : null;
    const authResponse = await signInWithPlatform(http, { ...credential, displayName });
    await keyValueStorage.deleteValue(nameKey);
    return authResponse;
  });
}
