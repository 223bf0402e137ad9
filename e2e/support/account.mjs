import { expect } from "@playwright/test";
import { addMinutes } from "date-fns";

import { getButton, getField, getTab, openProject, signIn } from "./app.mjs";
import { waitForMail } from "../../dev/testing/teamData.mjs";

export async function openAccount(page, user) {
  await signIn(page, user);
  await getTab(page, "Account").click();
}

/** `name` is the start of a row's or a button's name on the Account tab. */
export async function openFromAccount(page, name) {
  await getTab(page, "Account").click();
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}

export async function signInAndOpen(page, user, rowName) {
  await signIn(page, user);
  await openFromAccount(page, rowName);
}

/** Opens the gallery of a project whose plan has no reports, once the app has loaded that restriction. */
export async function openProjectWithoutReports(page, name) {
  await openProject(page, name);
  await getTab(page, "Reports").click();
  await expect(getButton(page, "See plans")).toBeVisible();
  await getTab(page, "Photos").click();
}

export async function requestDeletionLink(page, email) {
  await page.goto(`${process.env.TEST_API_URL}/delete-account`);
  await getField(page, "Email").fill(email);
  await getButton(page, "Email me the link").click();
}

export async function openDeletionLink(page, email) {
  await requestDeletionLink(page, email);
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  await page.goto((await waitForMail(email, /delete your/)).text.match(/http\S+/)[0]);
}

/** The page's clock is paused during the request, because the app queues a project whose response is slow. */
export async function signInAndSubmitProject(page, user, name) {
  await page.clock.install();
  await signIn(page, user);
  await getButton(page, "New project").click();
  await getField(page, "Project name").fill(name);
  await page.clock.pauseAt(addMinutes(new Date(), 1));
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith("/projects") && response.request().method() === "POST"),
    getButton(page, "Create project").click(),
  ]);
  await page.clock.resume();
}
