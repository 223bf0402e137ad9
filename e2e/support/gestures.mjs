const STEP_COUNT = 12;

/** Moves one finger along each `{ from: [x, y], to: [x, y] }` at the same time. The test must use `hasTouch`. */
export async function dragFingers(page, fingerPaths) {
  const cdpSession = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) => cdpSession.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getTouchPoints = (progress) =>
    fingerPaths.map(({ from, to }, id) => ({
      id,
      x: from[0] + (to[0] - from[0]) * progress,
      y: from[1] + (to[1] - from[1]) * progress,
    }));

  await dispatchTouch("touchStart", getTouchPoints(0));
  for (let step = 1; step <= STEP_COUNT; step++) await dispatchTouch("touchMove", getTouchPoints(step / STEP_COUNT));
  await dispatchTouch("touchEnd", []);
  await cdpSession.detach();
}
