import { useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { useMarkupGesture } from "../../hooks/editor/useMarkupGesture";
import { drawSelection } from "../../services/editor/editorOverlays";
import { drawLabel, drawStroke } from "../../services/editor/shapeDrawing";
import { drawVersion } from "../../services/editor/versionRenderer";
import { clipToRect, recordPicture } from "../../services/images/skiaImages";
import { toGroupTransform } from "../../utils/editor/editorViewport";
import { getDraggedShape } from "../../utils/editor/markupDrag";
import { getShapeBounds } from "../../utils/editor/markupShapes";
import { EditorCanvas } from "../editor/EditorCanvas";

/** The version without its selected shape, and over it the shapes that a finger can change. */
export function MarkupCanvas({ source: { original, photo, fontSet }, editor, size }) {
  const { layout, shapes, selectedShape } = editor;
  const { imageRect } = layout;
  const { stampText } = photo;
  const { gesture, viewport, drag } = useMarkupGesture(editor, size);

  const picture = useMemo(() => {
    const otherShapes = shapes.filter((shape) => shape !== selectedShape);
    const scene = { image: original.displayImage, layout, shapes: otherShapes, stampText, fontSet };
    return recordPicture((canvas) => drawVersion(canvas, scene));
  }, [original, layout, shapes, selectedShape, stampText, fontSet]);

  // Text is laid out here once, and the UI runtime only translates the result.
  const labelPicture = useMemo(() => {
    if (selectedShape?.type !== "text") return null;
    return recordPicture((canvas) => drawLabel(canvas, selectedShape, { imageRect, fontSet }));
  }, [selectedShape, imageRect, fontSet]);

  const overlay = useDerivedValue(() => {
    const draggedShape = getDraggedShape(drag.get());
    const isSelectionDragged = selectedShape !== null && draggedShape?.id === selectedShape.id;
    const selection = isSelectionDragged ? draggedShape : selectedShape;
    const { scale } = viewport.get();

    return recordPicture((canvas) => {
      canvas.save();
      clipToRect(canvas, imageRect);
      if (draggedShape && !draggedShape.id) drawStroke(canvas, draggedShape);
      if (labelPicture) {
        const [initialBounds, bounds] = [selectedShape, selection].map((shape) => getShapeBounds(shape, imageRect));
        canvas.translate(bounds.x - initialBounds.x, bounds.y - initialBounds.y);
        canvas.drawPicture(labelPicture);
      } else if (selection) {
        drawStroke(canvas, selection);
      }
      canvas.restore();
      if (selection) drawSelection(canvas, { shape: selection, imageRect, scale });
    });
  });
  const transform = useDerivedValue(() => toGroupTransform(viewport.get()));

  return <EditorCanvas gesture={gesture} transform={transform} picture={picture} overlay={overlay} />;
}
