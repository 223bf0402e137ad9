import { getButton, getField, getTab } from "./app.mjs";

/** `name` is the start of a row's or a button's name on the Account tab. */
export async function openFromAccount(page, name) {
  await getTab(page, "Account").click();
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}

export async function submitNewProject(page, name) {
  await getButton(page, "New project").click();
  await getField(page, "Project name").fill(name);
  await getButton(page, "Create project").click();
}
