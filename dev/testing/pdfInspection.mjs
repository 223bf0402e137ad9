// Reads PDFs with PDF.js, which shares no code with the server's renderer.
import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";

/** The mean [red, green, blue] of pixels that have three or four channels. */
function getMeanColor({ data, width, height }) {
  const channelCount = data.length / (width * height);
  return [0, 1, 2].map((channel) => {
    let sum = 0;
    for (let offset = channel; offset < data.length; offset += channelCount) sum += data[offset];
    return sum / (width * height);
  });
}

async function readImage(page, objectId) {
  // An image that several pages share is in the document's own cache.
  const objects = objectId.startsWith("g_") ? page.commonObjs : page.objs;
  const image = await new Promise((resolve) => objects.get(objectId, resolve));
  return { width: image.width, height: image.height, meanColor: getMeanColor(image) };
}

async function readPage(page) {
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const imageArguments = argsArray.filter((_, index) => fnArray[index] === OPS.paintImageXObject);
  return {
    text: items.map((item) => item.str + (item.hasEOL ? " " : "")).join(""),
    images: await Promise.all(imageArguments.map(([objectId]) => readImage(page, objectId))),
  };
}

/** Resolves to the text and the decoded images, in drawing order, of each page. */
export async function readPdfPages(bytes) {
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    const pageNumbers = Array.from({ length: document.numPages }, (_, index) => index + 1);
    return await Promise.all(pageNumbers.map(async (pageNumber) => readPage(await document.getPage(pageNumber))));
  } finally {
    await document.destroy();
  }
}
