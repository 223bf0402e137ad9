export const getCheckbox = (page, name) => page.getByRole("checkbox", { name });
export const showLayout = (page, name) =>
  page
    .getByRole("radio", { name })
    .or(page.getByRole("button", { name: `${name} view` }))
    .click();
export const getMap = (page) => page.getByRole("img", { name: "Map", exact: true });
export const getScaleBar = (page) => page.getByRole("img", { name: /^Scale/ });
export const getPins = (page, name = /^Zoom in to|at one spot$|^Photo pin/) => page.getByRole("button", { name });

/** Holds the pointer on the photo `cell` until selection mode starts. */
export async function pressAndHold(cell) {
  const page = cell.page();
  await cell.hover();
  await page.mouse.down();
  await page.getByRole("button", { name: "Cancel selection" }).waitFor();
  await page.mouse.up();
}

/** Presses the map's zoom button `name` once for each level. */
export async function zoomMap(page, name, levelCount) {
  await page.getByRole("button", { name, exact: true }).click({ clickCount: levelCount, delay: 30 });
}

/** Holds the API requests whose path ends with `pathSuffix`. Resolves to a function that makes them fail. */
export async function holdRequests(page, pathSuffix) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const apiPort = new URL(process.env.TEST_API_URL).port;
  await page.route(
    ({ port, pathname }) => port === apiPort && pathname.endsWith(pathSuffix),
    (route) => failure.then(() => route.abort()),
  );
  return failRequests;
}
