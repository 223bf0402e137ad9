// On a phone a worklet runs in another runtime, with copies of the values that it captured when it was declared.
// The browser runs it on the JavaScript thread, where a call to an ordinary function works.
import * as editorOverlays from "../../services/editorOverlays";
import * as shapeDrawing from "../../services/shapeDrawing";
import * as skiaImages from "../../services/skiaImages";
import * as stampRenderer from "../../services/stampRenderer";
import * as cropFrame from "../../utils/cropFrame";
import * as editorViewport from "../../utils/editorViewport";
import * as markupDrag from "../../utils/markupDrag";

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
