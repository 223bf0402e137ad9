main {
  max-width: 1200px;
  padding-top: 24px;
}
.icon {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.company {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;
  font-size: 14px;
  line-height: 1.35;
}
.company img {
  flex: none;
  max-width: 140px;
  height: 48px;
  padding: 4px;
  border-radius: 8px;
  background: #ffffff;
  object-fit: contain;
}
.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px;
}
.date-form {
  display: flex;
  align-items: center;
  gap: 8px;
  width: min(100%, 358px);
  white-space: nowrap;
}
.date-form input {
  flex: 1;
  min-width: 0;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
}
.date-form .button {
  width: auto;
  min-height: 48px;
  margin: 0;
}
.day-heading {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  margin-top: 16px;
  padding: 10px 0;
  background: var(--background);
}
.day-heading h2 {
  margin: 0;
  font-size: 16px;
}
.day-heading span {
  font-size: 14px;
  white-space: nowrap;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(180px, 30%), 1fr));
  gap: clamp(4px, 0.8vw, 10px);
  margin: 0;
  padding: 0;
  list-style: none;
}
.grid > li {
  aspect-ratio: 1;
  /* The browser skips the layout and painting of cells that are far from the viewport. */
  content-visibility: auto;
}
.photo {
  position: absolute;
  inset: 0;
  overflow: hidden;
  border-radius: 8px;
  background: var(--border);
}
.photo:focus-visible {
  outline: 4px solid var(--accent);
  outline-offset: -4px;
}
.photo img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.photo:hover {
  filter: brightness(1.08);
}
.photo span {
  position: absolute;
  top: 6px;
  left: 6px;
  padding: 1px 8px;
  border-radius: 12px;
  background: rgb(2 6 23 / 70%);
  color: #ffffff;
  font-size: 12px;
  font-weight: 600;
}
#next-page {
  max-width: 320px;
  margin: 24px auto;
}
.footnote {
  margin-top: 40px;
  font-size: 14px;
  text-align: center;
}

body:has(#lightbox[open]) {
  overflow: hidden;
}
#lightbox {
  --details-width: 0px;
  --image-height: max(52%, 100% - 400px);
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: #020617;
  color: #f1f5f9;
  color-scheme: dark;
}
#lightbox > button {
  position: absolute;
  top: calc(var(--image-height) / 2 - 24px);
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border: 0;
  border-radius: 50%;
  background: rgb(30 41 59 / 80%);
  color: inherit;
  cursor: pointer;
}
#lightbox > button[aria-disabled="true"] {
  opacity: 0;
  cursor: default;
}
#lightbox > button[aria-disabled="true"]:focus-visible {
  opacity: 0.5;
}
#lightbox > #close-lightbox {
  top: 8px;
  left: 8px;
}
#previous-photo {
  left: 8px;
}
#next-photo {
  right: calc(var(--details-width) + 8px);
}
#lightbox-content {
  display: grid;
  grid-template: var(--image-height) minmax(0, 1fr) / minmax(0, 1fr);
  height: 100%;
}
#lightbox-content > img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.image-error {
  align-self: center;
  margin: 0 72px;
  color: #94a3b8;
  text-align: center;
}
.details {
  overflow-y: auto;
  padding: 16px 20px;
  background: #0f172a;
}
.details h2 {
  margin: 0;
  font-size: 17px;
}
.details .button {
  position: sticky;
  bottom: 0;
  gap: 8px;
  margin: 20px 0 0;
  /* Covers the text that scrolls behind the button. */
  box-shadow: 0 8px 0 16px #0f172a;
}
.caption {
  margin: 4px 0 0;
  white-space: pre-line;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 10px 0 0;
  padding: 0;
  list-style: none;
}
.tags li {
  padding: 2px 10px;
  border-radius: 12px;
  background: #ffedd5;
  color: #9a3412;
  font-size: 12px;
  font-weight: 600;
}
.details dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 4px 16px;
  padding-top: 14px;
  border-top: 1px solid #334155;
  font-size: 14px;
}
.details dt {
  color: #94a3b8;
}
.details dd {
  margin: 0;
}
.details code {
  font-size: 11px;
}
@media (min-width: 900px), (orientation: landscape) {
  #lightbox {
    --details-width: min(400px, 40%);
    --image-height: 100%;
  }
  #lightbox-content {
    grid-template: 100% / minmax(0, 1fr) var(--details-width);
  }
}
