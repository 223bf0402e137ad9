import { THEME_COLORS } from "../../config/theme";

const RETRY_DELAY_MS = 3000;
const LABEL_COLOR = THEME_COLORS.light.muted;

const escapeAttribute = (text) => text.replace(/[&"<>]/g, (character) => `&#${character.charCodeAt(0)};`);

// The size attributes reserve each page's space, so that only pages near the viewport are requested.
const buildPageImage = ({ imageUrl, widthPt, heightPt, text }) =>
  `<img loading="lazy" width="${Math.round(widthPt)}" height="${Math.round(heightPt)}" ` +
  `src="${escapeAttribute(imageUrl)}" alt="${escapeAttribute(text)}">`;

// The image covers the label once it has loaded.
const buildPage = (page, index) =>
  `<div><span aria-hidden="true">Loading page ${index + 1}…</span>${buildPageImage(page)}</div>`;

// A page that failed to load on a weak connection is requested again.
const RETRY_SCRIPT = `addEventListener(
  "error",
  ({ target }) => setTimeout(() => (target.src = target.src), ${RETRY_DELAY_MS}),
  { capture: true },
);`;

/**
 * The Report Viewer's document: one column of page images. Its background is transparent, so that a change of theme
 * does not reload it.
 */
export function buildReportPagesHtml(pages) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<meta http-equiv="Content-Security-Policy"
  content="default-src 'none'; img-src *; style-src 'unsafe-inline'; script-src 'unsafe-inline'">
<title>Report pages</title>
<style>
  body { max-width: 820px; margin: 0 auto; padding: 0 12px; }
  div { position: relative; margin: 12px 0; background: white; box-shadow: 0 1px 4px rgba(0, 0, 0, 0.25); }
  span { position: absolute; top: 40%; width: 100%; color: ${LABEL_COLOR}; font: 15px system-ui; text-align: center; }
  img { position: relative; display: block; width: 100%; height: auto; color: transparent; -webkit-touch-callout: none; }
</style>
<script>${RETRY_SCRIPT}</script>
<main>${pages.map(buildPage).join("")}</main>
</html>`;
}
