/** Clicks `button`, and allows access to the account `email` on the consent page that opens. */
export async function allowDriveAccess(button, email) {
  const [popup] = await Promise.all([button.page().waitForEvent("popup"), button.click()]);
  await popup.getByLabel("Account").fill(email);
  await popup.getByRole("button", { name: "Allow" }).click({ noWaitAfter: true });
}
