import { useMemo, useState } from "react";

import { useAdapters } from "../useAdapters";
import { useUndoHistory } from "./useUndoHistory";
import { measureLabel } from "../../services/editor/shapeDrawing";
import { getVersionLayout } from "../../services/editor/versionLayout";
import { invertMatrix, mapShapes } from "../../utils/editor/imageTransform";
import { TOUCH_RADIUS_DP } from "../../utils/editor/markupDrag";
import { findShapeAt, getNearestSizeName, getShapeSize, isShapeDrawn } from "../../utils/editor/markupShapes";
import { containsPoint } from "../../utils/planeGeometry";

/** The state of the Markup Editor. Its shapes are in pixels of the version, and have an `id`. */
export function useMarkupEditor({ original, fontSet, markup: { transform, shapes: initialShapes } }) {
  const { crypto } = useAdapters();
  const layout = useMemo(() => getVersionLayout(original.size, transform), [original, transform]);
  const { imageRect, matrix } = layout;

  function prepareShape(shape) {
    const labelSize = shape.type === "text" ? measureLabel(shape, { imageRect, fontSet }) : null;
    return { ...shape, id: shape.id ?? crypto.generateUuid(), labelSize };
  }

  const history = useUndoHistory(() => mapShapes(matrix, initialShapes).map(prepareShape));
  const [tool, setTool] = useState("pen");
  const [color, setColor] = useState("red");
  const [sizeName, setSizeName] = useState("medium");
  const [selectedId, setSelectedId] = useState(null);
  // `shape` outlasts `isOpen`, because the sheet still shows it while closing.
  const [textInput, setTextInput] = useState({ isOpen: false, shape: null });

  const shapes = useMemo(
    () => history.state.filter((shape) => isShapeDrawn(shape, imageRect)),
    [history.state, imageRect],
  );
  const markup = useMemo(
    () => ({ transform, shapes: mapShapes(invertMatrix(matrix), history.state) }),
    [history.state, matrix, transform],
  );
  const selectedShape = shapes.find(({ id }) => id === selectedId) ?? null;
  const shapeTemplate = { type: tool, color, size: getShapeSize(tool, sizeName, imageRect) };

  /** Replaces the shape that has the same `id`, or else adds `shape`. Returns the id. */
  function commitShape(shape) {
    const preparedShape = prepareShape(shape);
    history.pushState((items) =>
      items.some(({ id }) => id === shape.id)
        ? items.map((item) => (item.id === shape.id ? preparedShape : item))
        : [...items, preparedShape],
    );
    return preparedShape.id;
  }

  const openTextInput = (shape) => setTextInput({ isOpen: true, shape });

  // A new note has its id before it is submitted, so that a second submit replaces it.
  const createNote = (point) => ({ ...shapeTemplate, id: crypto.generateUuid(), points: [point], text: "" });

  function handleEmptyTap(point) {
    if (selectedShape || !containsPoint(imageRect, point)) setSelectedId(null);
    else if (tool === "text") openTextInput(createNote(point));
    else if (tool === "pen") commitShape({ ...shapeTemplate, points: [point] });
  }

  return {
    layout,
    history,
    markup,
    shapes,
    selectedShape,
    shapeTemplate,
    tool,
    color: selectedShape?.color ?? color,
    sizeName: selectedShape ? getNearestSizeName(selectedShape, imageRect) : sizeName,
    textInput,
    commitShape,
    selectShape: setSelectedId,
    editSelectedText: () => openTextInput(selectedShape),
    closeTextInput: () => setTextInput((input) => ({ ...input, isOpen: false })),

    /** `scale` is screen dp per image pixel. */
    handleTap(point, scale) {
      const shape = findShapeAt(point, { shapes, imageRect, tolerance: TOUCH_RADIUS_DP / scale });
      if (!shape) handleEmptyTap(point);
      else if (shape === selectedShape && shape.type === "text") openTextInput(shape);
      else setSelectedId(shape.id);
    },

    submitText(text) {
      if (text !== textInput.shape.text) setSelectedId(commitShape({ ...textInput.shape, text }));
    },

    changeTool(nextTool) {
      setTool(nextTool);
      setSelectedId(null);
    },

    changeColor(nextColor) {
      setColor(nextColor);
      if (selectedShape && selectedShape.color !== nextColor) commitShape({ ...selectedShape, color: nextColor });
    },

    changeSize(nextSizeName) {
      setSizeName(nextSizeName);
      if (!selectedShape) return;
      const size = getShapeSize(selectedShape.type, nextSizeName, imageRect);
      if (size !== selectedShape.size) commitShape({ ...selectedShape, size });
    },

    deleteSelectedShape() {
      history.pushState((items) => items.filter(({ id }) => id !== selectedId));
      setSelectedId(null);
    },
  };
}
