import { ApiError } from "../../api/ApiError";
import { createNonce } from "../../api/auth";

/** Shows the provider's dialog. Rejects with the code "sign_in_canceled" when the user dismisses it. */
export async function requestPlatformCredential({ http, platformSignIn }, provider) {
  const credential = await platformSignIn[provider].requestCredential(await createNonce(http));
  if (!credential) throw new ApiError({ code: "sign_in_canceled", detail: `dialog dismissed: provider=${provider}` });
  return { ...credential, provider };
}
