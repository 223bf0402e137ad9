/** Signs in as the device store's `platformAccount`, with a token from the development server's fake provider. */
export function createFakePlatformSignIn(deviceStore, apiUrl) {
  const createProvider = (provider) => ({
    isAvailable: async () => deviceStore.getState().platformProviders.includes(provider),

    async requestCredential(nonce) {
      const { platformAccount } = deviceStore.getState();
      if (!platformAccount) return null;
      const response = await fetch(`${apiUrl}/dev/platform-credentials`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ provider, nonce, email: platformAccount.email }),
      });
      return { ...(await response.json()), displayName: platformAccount.displayName };
    },
  });
  return { apple: createProvider("apple"), google: createProvider("google") };
}
