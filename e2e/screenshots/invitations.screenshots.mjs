import { createProject, createTestUser, generateEmail } from "../../dev/testing/apiData.mjs";
import { inviteMember, verifyEmail, waitForMail } from "../../dev/testing/teamData.mjs";
import { getButton, getField, getText, openApp, setDeviceState, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestNames.mjs";
import { emulatePhone, saveScreenshots, saveWebPageScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

async function createInvitation(fields) {
  const owner = await createTestUser();
  return inviteMember(owner, await createProject(owner), fields);
}

test("invitation from the mail to the app", async ({ page }) => {
  const { email, code } = await createInvitation({ role: "viewer" });
  await page.setContent((await waitForMail(email, /invited you/)).html);
  await saveWebPageScreenshots(page, "invitation-mail");
  await page.goto(`${process.env.TEST_API_URL}/dev/mailbox?to=${email}`);
  await getText(page, "invited you").click();
  await saveWebPageScreenshots(page, "dev-mailbox");
  await page.goto(`${process.env.TEST_API_URL}/invitations/${code}`);
  await saveWebPageScreenshots(page, "invitation-page");

  await openApp(page, `/invitations/${code}`);
  await expect(getText(page, "invited you")).toBeVisible();
  await saveScreenshots(page, "invitation-sign-up");
  await setDeviceState(page, { platformAccount: { email: generateEmail(), displayName: "Sam Ortiz" } });
  await getButton(page, "Continue with Apple").click();
  await expect(getButton(page, "Join project")).toBeInViewport();
  await saveScreenshots(page, "invitation-sheet");
});

test("unknown and used invitations", async ({ page }) => {
  const { code } = await createInvitation();
  const user = await createTestUser();
  await user.http.post(`/invitations/${code}/accept`);
  await page.goto(`${process.env.TEST_API_URL}/invitations/unknown`);
  await saveWebPageScreenshots(page, "invitation-page-unknown");
  await page.goto(`${process.env.TEST_API_URL}/invitations/${code}`);
  await saveWebPageScreenshots(page, "invitation-page-used");

  await openApp(page, `/invitations/${code}`);
  await expect(getText(page, "has been used")).toBeVisible();
  await saveScreenshots(page, "invitation-sign-up-used");
  await signIn(page, user);
  await expect(page.getByRole("dialog").getByText("has been used")).toBeInViewport();
  await saveScreenshots(page, "invitation-sheet-used");
});

test("invitations on Projects", async ({ page }) => {
  const user = await createTestUser({ displayName: "Sam Ortiz" });
  const owner = await createTestUser({ displayName: LONGEST_DISPLAY_NAME });
  await verifyEmail(user);
  await inviteMember(owner, await createProject(owner, { name: LONGEST_PROJECT_NAME }), { email: user.email });
  await createInvitation({ email: user.email });
  await signIn(page, user);
  await expect(getText(page, "invited you")).toHaveCount(2);
  await saveScreenshots(page, "invitation-on-projects");

  await getButton(page, "Join with a code").click();
  await getField(page, "Invitation code").fill("7KQ2M-X94TB");
  await getButton(page, "Join project").click();
  await expect(getText(page, "can’t find that invitation")).toBeVisible();
  await saveScreenshots(page, "invitation-code");
});
