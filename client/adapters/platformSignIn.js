import * as AppleAuthentication from "expo-apple-authentication";
import { Platform } from "react-native";

const GOOGLE_CLIENT_IDS = {
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};

const apple = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),

  async requestCredential(nonce) {
    const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
    try {
      const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
        nonce,
        requestedScopes: [FULL_NAME, EMAIL],
      });
      // Apple provides the name only at the first authorization.
      const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(" ") || null;
      return { identityToken, authorizationCode, displayName };
    } catch (error) {
      if (error.code === "ERR_REQUEST_CANCELED") return null;
      throw error;
    }
  },
};

const google = {
  isAvailable: async () =>
    Boolean(GOOGLE_CLIENT_IDS.webClientId && (Platform.OS !== "ios" || GOOGLE_CLIENT_IDS.iosClientId)),

  async requestCredential(nonce) {
    // Importing the package creates its native object, which Expo Go lacks.
    const { GoogleOneTapSignIn, isCancelledResponse, isSuccessResponse } = require("react-native-nitro-google-signin");
    GoogleOneTapSignIn.configure({ ...GOOGLE_CLIENT_IDS, nonce });
    await GoogleOneTapSignIn.checkPlayServices();
    const response = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (isCancelledResponse(response)) return null;
    if (!isSuccessResponse(response)) throw new Error(`Google sign-in failed: type=${response.type}`);
    return { identityToken: response.data.idToken, displayName: response.data.user.name || null };
  },
};

/** `requestCredential(nonce)` resolves to `{ identityToken, authorizationCode?, displayName }`, or null on cancel. */
export const platformSignIn = { apple, google };
