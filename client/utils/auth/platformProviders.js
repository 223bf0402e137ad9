export const PLATFORM_PROVIDERS = {
  apple: { name: "Apple", icon: "logo-apple" },
  google: { name: "Google", icon: "logo-google" },
};

export const IDENTITY_ERROR_MESSAGES = {
  wrong_password: "That isn’t your current password.",
  identity_not_confirmed: "We couldn’t confirm it’s you. Use the account that you sign in with.",
  sign_in_canceled: "We need to confirm it’s you first. Try again.",
  provider_unavailable: "That sign-in service isn’t answering. Try again in a moment.",
};
