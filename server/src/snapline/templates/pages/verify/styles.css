main {
  max-width: 560px;
}
.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  margin: 24px 0;
  padding: 24px 16px;
  border: 2px dashed var(--input-border);
  border-radius: 12px;
  background: var(--surface);
}
.drop-zone:hover,
.drop-zone:has(:focus-visible) {
  border-color: var(--accent-text);
}
/* The input covers the zone, so that the browser handles a dropped file. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
@media (hover: none) {
  .drop-hint {
    display: none;
  }
}
.drop-zone .button {
  max-width: 240px;
  margin-top: 16px;
}
#result {
  scroll-margin: 16px;
}
.result h2 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 8px;
  font-size: 20px;
}
.result h2::before {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
}
.match h2::before {
  content: "✓";
  background: #dcfce7;
  color: #166534;
}
.no-match h2::before {
  content: "!";
  background: #fef3c7;
  color: #92400e;
}
.result p {
  margin: 0;
}
.result dl {
  border-top: 1px solid var(--border);
}
.result dt {
  margin-top: 12px;
  color: var(--muted);
  font-size: 13px;
}
.result dd {
  margin: 0;
  font-weight: 600;
}
.result .warning {
  color: var(--accent-text);
}
.result code {
  font-size: 12px;
  font-weight: 400;
}
