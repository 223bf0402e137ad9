import { pinchViewport, toImagePoint } from "../../utils/editor/editorViewport";
import { continueDrag, getDraggedShape, startDrag } from "../../utils/editor/markupDrag";
import { findShapeAt } from "../../utils/editor/markupShapes";

const IMAGE_RECT = { x: 0, y: 0, width: 1000, height: 800 };
const ELLIPSE = { id: "ellipse", type: "ellipse", size: 10, points: [[100, 100], [500, 500]] }; // prettier-ignore
const LABEL = { id: "label", type: "text", points: [[700, 300]], labelSize: { width: 200, height: 60 } };

/** Returns the coordinates of the shape that a finger leaves after it has passed through `points`. */
function dragFinger({ tool, selectedShape = null }, origin, ...points) {
  const context = {
    shapes: [ELLIPSE, LABEL],
    selectedShape,
    shapeTemplate: { type: tool },
    imageRect: IMAGE_RECT,
    scale: 1,
  };
  const drag = points.reduce((state, point) => continueDrag(state, point, context), startDrag(origin, context));
  return getDraggedShape(drag)?.points.flat();
}

describe("one finger", () => {
  test.each([
    ["near an outline", [300, 85], ELLIPSE],
    ["in the middle of an ellipse", [300, 300], null],
    ["on a label", [790, 320], LABEL],
  ])("findShapeAt for a tap %s", (_name, point, expectedShape) => {
    expect(findShapeAt(point, { shapes: [ELLIPSE, LABEL], imageRect: IMAGE_RECT, tolerance: 24 })).toBe(expectedShape);
  });

  test("the pen skips points that are too close together", () => {
    expect(dragFinger({ tool: "pen" }, [10, 10], [11, 10], [20, 10])).toEqual([10, 10, 20, 10]);
  });

  test("an arrow ends at the edge of the photo, above the band", () => {
    expect(dragFinger({ tool: "arrow" }, [600, 600], [600, 700], [600, 900])).toEqual([600, 600, 600, 800]);
  });

  test("a drag beside the photo draws nothing", () => {
    expect(dragFinger({ tool: "pen" }, [10, -50], [200, -50], [400, -40])).toBeUndefined();
  });

  test("a drag from a shape that is not selected draws", () => {
    expect(dragFinger({ tool: "arrow" }, [300, 100], [350, 20])).toEqual([300, 100, 350, 20]);
  });

  test("a drag from the selected shape moves it", () => {
    expect(dragFinger({ tool: "arrow", selectedShape: ELLIPSE }, [300, 300], [350, 320])).toEqual([150, 120, 550, 520]);
  });

  test("a drag from a handle reshapes", () => {
    expect(dragFinger({ tool: "pen", selectedShape: ELLIPSE }, [505, 505], [605, 555])).toEqual([100, 100, 600, 550]);
  });

  test("a shape cannot be moved off the photo", () => {
    expect(dragFinger({ tool: "text" }, [700, 300], [5000, 300])).toEqual([1000, 300]);
  });
});

describe("two fingers", () => {
  const viewport = { scale: 0.4, x: 0, y: 40 };

  /** The fingers start 100 dp apart around [200, 200], and end `span` apart around [centerX, 200]. */
  function pinchFingers(span, centerX = 200) {
    const getPoints = (x, distance) => [-0.5, 0.5].map((side) => [x + side * distance, 200]);
    const sizes = { imageSize: IMAGE_RECT, containerSize: { width: 400, height: 400 } };
    return pinchViewport({ viewport, startPoints: getPoints(200, 100), points: getPoints(centerX, span), ...sizes });
  }

  test("the spot between the fingers follows them", () => {
    expect(toImagePoint(pinchFingers(250, 260), [260, 200])).toEqual([500, 400]);
  });

  test("zooming out stops at the whole photo", () => {
    expect(pinchFingers(20)).toEqual(viewport);
  });
});
