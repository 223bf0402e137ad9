import { expect } from "@playwright/test";

// Screens below the top of a stack stay in the page, hidden.
export const getText = (page, text) => page.getByText(text).filter({ visible: true });
export const getField = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const getButton = (page, name) => page.getByRole("button", { name, exact: true });
export const getTab = (page, name) => page.getByRole("tab", { name });
export const getPhotoCells = (page, state = "") =>
  page.getByRole("button", { name: new RegExp(`^Photo by .*, ${state}`) });

export const openApp = (page, path = "/") => page.goto(process.env.PREVIEW_URL + path);

/** `state` has keys of dev/client/deviceStore.js. */
export const setDeviceState = (page, state) =>
  page.evaluate((values) => globalThis.deviceStore.setState(values), state);

export async function signIn(page, { email, password }) {
  await openApp(page);
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
  await expect(getTab(page, "Projects")).toBeVisible();
}

export async function openProject(page, name) {
  await page.getByRole("button", { name }).first().click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

/** Opens the camera, takes `photoCount` photos and closes it. */
export async function capturePhotos(page, photoCount = 1) {
  await getTab(page, "Camera").click();
  for (let index = 0; index < photoCount; index++) {
    await getButton(page, "Take photo").click();
    await expect(getButton(page, /^Last photo/)).toBeVisible();
  }
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await getButton(page, "Close camera").click();
}
