import { getButton, getField, getText } from "./app.mjs";
import { expect } from "./fixtures.mjs";
import { LONGEST_PROJECT_NAME } from "./longestNames.mjs";
import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { setPlan } from "../../dev/testing/plans.mjs";

/** The default position of the simulated phone. */
export const CURRENT_SITE_CENTER = { centerLat: 45.52306, centerLng: -122.67648 };

export const LONGEST_PROJECT = {
  name: LONGEST_PROJECT_NAME,
  address: "9205 Southwest Barnes Road, Portland, Oregon 97225",
  centerLat: 45.51,
  centerLng: -122.77,
};

export async function createUserWithManyProjects() {
  const user = await createTestUser();
  await setPlan(user, "pro");
  await createProject(user, { address: "418 Alder St", ...CURRENT_SITE_CENTER });
  for (let lotNumber = 1; lotNumber <= 6; lotNumber++) {
    await createProject(user, { name: `Cedar Court, Lot ${lotNumber}`, address: `${lotNumber}0 Cedar Ct` });
  }
  await createProject(user, LONGEST_PROJECT);
  return user;
}

/** Creates a project from the Projects screen, and waits for its gallery. */
export async function submitNewProject(page, name) {
  await getButton(page, "New project").click();
  await getField(page, "Project name").fill(name);
  await getButton(page, "Create project").click();
  await expect(getText(page, "No photos yet")).toBeVisible();
}
