import sharp from "sharp";

import { capturePhotos, getButton, getText, openProject, setDeviceState, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { getMap, getPins, getScaleBar, showLayout, zoomMap } from "./support/gallery.mjs";
import { dragFingers } from "./support/gestures.mjs";
import { createProject, createTestUser, uploadPhoto } from "../dev/testing/apiData.mjs";
import { createBulkPhotos } from "../dev/testing/bulkPhotos.mjs";

const CENTER = { lat: 45.52306, lng: -122.67648 };

let user;
let project;

async function openMap(page) {
  await signIn(page, user);
  await openProject(page, project.name);
  await showLayout(page, "Map");
  await expect(getPins(page).first()).toBeVisible();
}

/** Resolves to the label of the pin nearest to the middle of the map, after pressing it. */
function pressCenterPin(page) {
  return getPins(page).evaluateAll((pins) => {
    const getDistance = (pin) => Math.hypot(pin.getBoundingClientRect().x - 170, pin.getBoundingClientRect().y - 450);
    const [pin] = pins.sort((a, b) => getDistance(a) - getDistance(b));
    pin?.click();
    return pin?.ariaLabel ?? "";
  });
}

test.use({ hasTouch: true });

test.beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user, { centerLat: CENTER.lat, centerLng: CENTER.lng });
  await uploadPhoto(user, project, { ...CENTER, headingDeg: 47, caption: "Front elevation" });
});

test("a drag moves the pins with the finger", async ({ page }) => {
  await openMap(page);
  const { x } = await getPins(page).boundingBox();

  await dragFingers(page, [{ from: [100, 600], to: [180, 600] }]);

  await expect.poll(async () => (await getPins(page).boundingBox()).x - x).toBeGreaterThan(50);
});

test("a pinch changes the scale", async ({ page }) => {
  await openMap(page);
  await expect(getScaleBar(page)).toHaveText("200 m");

  await dragFingers(page, [
    { from: [170, 560], to: [20, 560] },
    { from: [220, 560], to: [370, 560] },
  ]);

  await expect(getScaleBar(page)).toHaveText(/^[25]0 m$/);
});

test("zooming out from Portland shows the Pacific from the bundled tiles", async ({ page }) => {
  await openMap(page);
  const { y, height } = await getMap(page).boundingBox();
  const getBlueExcess = async () => {
    const clip = { x: 10, y: y + height / 2, width: 4, height: 4 };
    const [red, , blue] = await sharp(await page.screenshot({ clip }))
      .raw()
      .toBuffer();
    return blue - red;
  };
  await setDeviceState(page, { isOnline: false });

  await zoomMap(page, "Zoom out", 11);

  await expect.poll(getBlueExcess).toBeGreaterThan(30);
});

test("a pin leads to its photo", async ({ page }) => {
  await openMap(page);

  await getPins(page, "Photo pin, facing 47° NE").tap();
  await getButton(page, /Front elevation/).tap();

  await expect(getButton(page, "Edit caption: Front elevation")).toBeVisible();
});

test("a photo that is taken offline joins the map", async ({ page }) => {
  await openMap(page);
  await setDeviceState(page, { isOnline: false });

  await capturePhotos(page);

  await expect(getPins(page, /2 photos/)).toBeVisible();
});

test("pressing clusters of 10,000 photos ends at a single spot", async ({ page }) => {
  test.slow();
  await createBulkPhotos(user, project, { photoCount: 9999 });
  await openMap(page);

  await expect
    .poll(() => pressCenterPin(page), { intervals: [1500], timeout: 90_000 })
    .toMatch(/at one spot|^Photo pin/);

  await expect(getText(page, /At this spot|· facing/)).toBeVisible();
});
