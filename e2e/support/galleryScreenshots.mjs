import { getButton, getPhotoCells, openProject, signIn } from "./app.mjs";
import { holdRequests } from "./gallery.mjs";
import { DEMO_OWNER, saveScreenshots } from "./screenshots.mjs";

export const DEMO_EDITOR = { ...DEMO_OWNER, email: "linh@example.com" };

export async function openDemoGallery(page, user = DEMO_OWNER) {
  await signIn(page, user);
  await openProject(page, "Alder Street Residence");
  await getPhotoCells(page).first().waitFor();
}

/** Saves `<name>-loading` and `<name>-error` of the screen that `openScreen()` shows, which requests `pathSuffix`. */
export async function saveRequestStates(page, name, pathSuffix, openScreen) {
  const failRequests = await holdRequests(page, pathSuffix);
  await openScreen();
  await page.getByRole("progressbar", { name: /^Loading / }).waitFor();
  await saveScreenshots(page, `${name}-loading`);
  failRequests();
  await getButton(page, "Retry").waitFor();
  await saveScreenshots(page, `${name}-error`);
}
