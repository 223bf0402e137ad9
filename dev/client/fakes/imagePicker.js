/** Picks the image at `pickedImageUrl`, which can be relative to the server. Null cancels. */
export const createFakeImagePicker = (deviceStore, apiUrl) => ({
  async pickImage() {
    const { pickedImageUrl } = deviceStore.getState();
    if (!pickedImageUrl) return null;
    const response = await fetch(new URL(pickedImageUrl, apiUrl));
    return new File([await response.arrayBuffer()], "image");
  },
});
