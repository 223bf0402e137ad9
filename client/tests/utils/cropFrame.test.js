import { applyAspectRatio, dragFrame, findHandle } from "../../utils/editor/cropFrame";

const BOUNDS = { x: 0, y: 0, width: 1600, height: 1200 };
const FRAME = { x: 400, y: 300, width: 800, height: 600 };

const dragHandle = (handle, delta, aspectRatio = null) =>
  dragFrame({ frame: FRAME, handle, delta, aspectRatio, bounds: BOUNDS });

test.each([
  ["just outside a corner", [380, 280], [-1, -1]],
  ["on an edge", [1190, 600], [1, 0]],
  ["inside", [800, 600], [0, 0]],
  ["far outside", [100, 100], null],
])("findHandle for a touch %s", (_name, point, expectedHandle) => {
  expect(findHandle(FRAME, point, 50)).toEqual(expectedHandle);
});

test("a corner moves while the opposite corner stays", () => {
  expect(dragHandle([-1, -1], [100, -50])).toEqual({ x: 500, y: 250, width: 700, height: 650 });
});

test("an edge stops at the edge of the photo", () => {
  expect(dragHandle([1, 0], [9000, 70])).toEqual({ ...FRAME, width: 1200 });
});

test("an edge cannot cross the opposite edge", () => {
  expect(dragHandle([1, 0], [-9000, 0])).toEqual({ ...FRAME, width: 120 });
});

test("a moved frame keeps its size inside the photo", () => {
  expect(dragHandle([0, 0], [9000, -100])).toEqual({ ...FRAME, x: 800, y: 200 });
});

test("a locked frame keeps its aspect ratio", () => {
  expect(dragHandle([1, 1], [400, 0], 4 / 3)).toEqual({ ...FRAME, width: 1000, height: 750 });
});

test("trying one preset after another does not shrink the frame", () => {
  const frame = [1, 9 / 16, 16 / 9, 4 / 3].reduce((rect, ratio) => applyAspectRatio(rect, ratio, BOUNDS), BOUNDS);

  expect(frame).toEqual(BOUNDS);
});
