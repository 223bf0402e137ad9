import { getButton, getPhotoCells, getTab, openProject, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { createProject, createTestUser, uploadPhoto } from "../dev/testing/apiData.mjs";
import { createBulkPhotos } from "../dev/testing/bulkPhotos.mjs";

const SCROLL_STEP = 1200;
const GRID_POINT = { x: 195, y: 500 };

/** Runs `action(scroller, argument)` in the page, on the element that scrolls the grid. */
async function evaluateScroller(page, action, argument) {
  const scroller = await page.evaluateHandle(({ x, y }) => {
    return document.elementsFromPoint(x, y).find((element) => getComputedStyle(element).overflowY === "auto");
  }, GRID_POINT);
  return scroller.evaluate(action, argument);
}

/** Scrolls in steps, waiting for each page of photos to load. */
async function scrollGridTo(page, offset) {
  const scrollStep = (scroller, { step, limit }) => {
    scroller.scrollTop = Math.min(scroller.scrollTop + step, limit);
    return scroller.scrollTop;
  };
  await expect
    .poll(() => evaluateScroller(page, scrollStep, { step: SCROLL_STEP, limit: offset }), {
      intervals: [50],
      timeout: 90_000,
    })
    .toBe(offset);
  await expect.poll(() => getCenterCell(page)).not.toBeNull();
}

function getCenterCell(page) {
  return page.evaluate(({ x, y }) => {
    // One of two points that are further apart than the gap between rows is on a cell.
    const elements = [y, y + 56].flatMap((top) => document.elementsFromPoint(x, top));
    const cell = elements.find((element) => element.ariaLabel?.startsWith("Photo by"));
    return cell ? { label: cell.ariaLabel, top: Math.round(cell.getBoundingClientRect().top) } : null;
  }, GRID_POINT);
}

const expectCenterCell = (page, { label, top }) =>
  expect.poll(() => getCenterCell(page)).toEqual({ label, top: expect.closeTo(top, -1) });

let user;
let project;

test.beforeEach(async ({ page }) => {
  user = await createTestUser();
  project = await createProject(user);
  await createBulkPhotos(user, project, { photoCount: 1001, photosPerDay: 50 });
  await signIn(page, user);
  await openProject(page, project.name);
  await expect(getPhotoCells(page).first()).toBeVisible();
  await scrollGridTo(page, 3300);
});

test("the number of mounted cells does not grow with scrolling", async ({ page }) => {
  test.slow();
  const mountedCells = page.locator('[aria-label^="Photo by"]');
  const initialCount = await mountedCells.count();

  // About 600 photos.
  await scrollGridTo(page, 25_000);

  expect(await mountedCells.count()).toBeLessThanOrEqual(Math.min(60, initialCount * 1.5));
});

test("the day's header stays in view in the middle of a day", async ({ page }) => {
  await expect(page.getByText("50 photos").last()).toBeInViewport();
});

test("the scroll position is kept on return from Photo Detail", async ({ page }) => {
  const centerCell = await getCenterCell(page);

  await page.mouse.click(GRID_POINT.x, centerCell.top + 50);
  await expect(page.getByRole("slider")).toBeVisible();
  await getButton(page, "Back").click();

  await expectCenterCell(page, centerCell);
});

test("the scroll position is kept on return from another sub-tab", async ({ page }) => {
  const centerCell = await getCenterCell(page);

  await getTab(page, "Members").click();
  await expect(getPhotoCells(page)).toHaveCount(0);
  await getTab(page, "Photos").click();

  await expectCenterCell(page, centerCell);
});

test("a new photo does not shift a scrolled grid", async ({ page }) => {
  const centerCell = await getCenterCell(page);

  // Three photos add a row.
  for (let index = 0; index < 3; index++) await uploadPhoto(user, project);
  await expect(getButton(page, "3 new photos")).toBeVisible();

  await expectCenterCell(page, centerCell);
});

test("the notice of a new photo leads to that photo", async ({ page }) => {
  await uploadPhoto(user, project, { caption: "Ridge beam set" });

  await getButton(page, "1 new photo").click();

  await expect(getButton(page, /Ridge beam set/)).toBeInViewport();
});
