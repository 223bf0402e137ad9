// On a phone a worklet runs in another runtime, with copies of the values that it captured when it was declared.
// The browser runs it on the JavaScript thread, where a call to an ordinary function works.
import * as editorOverlays from "../../services/editor/editorOverlays";
import * as shapeDrawing from "../../services/editor/shapeDrawing";
import * as skiaImages from "../../services/images/skiaImages";
import * as stampRenderer from "../../services/images/stampRenderer";
import * as cropFrame from "../../utils/editor/cropFrame";
import * as editorViewport from "../../utils/editor/editorViewport";
import * as markupDrag from "../../utils/editor/markupDrag";

const isWorklet = (value) => Boolean(value?.__workletHash);

function listUnusableCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (isWorklet(value)) return listUnusableCaptures(value);
    return value === undefined || typeof value === "function" ? name : [];
  });
}

const WORKLETS = [editorOverlays, shapeDrawing, skiaImages, stampRenderer, cropFrame, editorViewport, markupDrag]
  .flatMap(Object.entries)
  .filter(([, value]) => isWorklet(value));

test.each(WORKLETS)("%s captures only data and other worklets", (_name, worklet) => {
  expect(listUnusableCaptures(worklet)).toEqual([]);
});
