import { expect } from "@playwright/test";

import { getButton, getField, getPhotoCells, openProject, signIn } from "./app.mjs";
import { dragFingers } from "./gestures.mjs";

export const getOption = (page, name) => page.getByRole("radio", { name, exact: true });
export const getCanvas = (page, name = /^Photo with/) => page.getByRole("img", { name });

export async function openFirstPhoto(page, user, project) {
  await signIn(page, user);
  await openProject(page, project.name);
  await getPhotoCells(page).first().click();
}

/** `name` is the button in Photo Detail: "Mark up" or "Edit". */
export async function openEditor(page, name) {
  await getButton(page, name).click();
  await expect(getCanvas(page).locator("canvas")).toBeVisible();
}

// The points of the functions below are offsets in dp from the center of the canvas.

async function createPointMapper(page) {
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  return ([offsetX, offsetY]) => [x + width / 2 + offsetX, y + height / 2 + offsetY];
}

/** Each of `fingerPaths` is `{ from, to }`. */
export async function dragOnCanvas(page, ...fingerPaths) {
  const toPagePoint = await createPointMapper(page);
  await dragFingers(
    page,
    fingerPaths.map(({ from, to }) => ({ from: toPagePoint(from), to: toPagePoint(to) })),
  );
}

export async function tapCanvas(page, point) {
  const toPagePoint = await createPointMapper(page);
  await page.touchscreen.tap(...toPagePoint(point));
}

export async function drawShape(page, toolName, fingerPath) {
  await getOption(page, toolName).click();
  await dragOnCanvas(page, fingerPath);
}

export async function submitNote(page, text) {
  await getField(page, "Note").fill(text);
  await getButton(page, /^(Add to photo|Update note)$/).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function addNote(page, point, text) {
  await getOption(page, "Text").click();
  await tapCanvas(page, point);
  await submitNote(page, text);
}

export async function saveVersion(page) {
  await getButton(page, "Save").click();
  await expect(getButton(page, "Mark up")).toBeVisible();
}
