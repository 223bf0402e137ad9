import { getButton, getField, getTab, openProject, setDeviceState, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { dragFingers } from "./support/gestures.mjs";
import { createProject, createTestUser, uploadPhoto } from "../dev/testing/apiData.mjs";

test("a sheet that is reopened while it closes opens again", async ({ page }) => {
  await signIn(page, await createTestUser());
  await getTab(page, "Account").click();
  const signOutRow = await getButton(page, "Sign out").elementHandle();
  await signOutRow.click();
  const firstDialog = await page.getByRole("dialog").elementHandle();

  await getButton(page, "Close").click();
  await signOutRow.dispatchEvent("click");
  await firstDialog.waitForElementState("hidden");

  await expect(page.getByRole("dialog")).toBeInViewport();
});

test("a sheet that is closed before it slides in leaves the page", async ({ page }) => {
  await signIn(page, await createTestUser());
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const closeButton = document.querySelector("[role=dialog] [aria-label=Close]");
      if (!closeButton) return;
      observer.disconnect();
      closeButton.click();
      globalThis.wasClosePressed = true;
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });

  await getButton(page, "Join with a code").click();
  await page.waitForFunction(() => globalThis.wasClosePressed);

  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
});

test("a sheet that a tap outside has closed opens again", async ({ page }) => {
  await signIn(page, await createTestUser());
  await getButton(page, "Join with a code").click();
  await getField(page, "Invitation code").click();
  await page.mouse.click(200, 100);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await getButton(page, "Join with a code").click();

  await expect(page.getByRole("dialog")).toBeInViewport();
});

test.describe("on a small touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test("a sheet that is taller than the screen scrolls to its last button", async ({ page }) => {
    const user = await createTestUser();
    const project = await createProject(user);
    await signIn(page, user);
    await openProject(page, project.name);
    await getButton(page, "Project settings").click();
    await getButton(page, /^Name/).click();
    await expect(getField(page, "Site centre (optional)")).toBeInViewport();

    // The sheet does not scroll until its animation has ended.
    await expect(async () => {
      await dragFingers(page, [{ from: [10, 500], to: [10, 150] }]);
      await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1, timeout: 1000 });
    }).toPass();
  });
});

test("a photo that failed to download appears when the connection returns", async ({ page }) => {
  const user = await createTestUser();
  await uploadPhoto(user, await createProject(user));
  await page.route("**/file?*", async (route) => {
    await setDeviceState(page, { isOnline: false });
    await route.abort();
  });
  await Promise.all([page.waitForEvent("requestfailed"), signIn(page, user)]);

  await page.unrouteAll({ behavior: "wait" });
  await setDeviceState(page, { isOnline: true });

  await expect(getButton(page, /^Alder Street/).locator("img")).toHaveJSProperty("naturalWidth", 480);
});

test("submitting a form focuses its first invalid field", async ({ page }) => {
  await signIn(page, await createTestUser());
  await getButton(page, "New project").click();
  await getField(page, "Site radius in metres").fill("0");

  await getButton(page, "Create project").click();

  await expect(getField(page, "Project name")).toBeFocused();
});
