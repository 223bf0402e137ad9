// Hashes the chosen file in the browser, and sends only the hash to the server.

const MAX_FILE_BYTES = 100_000_000;

const fileInput = document.querySelector("#file");
const resultContainer = document.querySelector("#result");

let currentFile = null;

/** Keeps the timestamp's own UTC offset, as the stamp does: "2027-01-08 09:41 -08:00". */
function formatTimestamp(isoTimestamp) {
  const offset = isoTimestamp.endsWith("Z") ? "UTC" : isoTimestamp.slice(-6);
  return `${isoTimestamp.slice(0, 10)} ${isoTimestamp.slice(11, 16)} ${offset}`;
}

async function computeSha256(file) {
  const digest = await crypto.subtle.digest("SHA-256", await file.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Resolves to the id of a result template, and the texts of its fields. */
async function verifyFile(file) {
  if (file.size > MAX_FILE_BYTES) return { templateId: "tooLarge" };
  if (!window.isSecureContext) return { templateId: "insecure" };
  const sha256 = await computeSha256(file);
  const response = await fetch(`/verify/${sha256}`);
  if (!response.ok) return { templateId: "failed" };
  const { match } = await response.json();
  if (!match) return { templateId: "unknown", sha256 };
  return {
    templateId: match.kind,
    sha256,
    receivedAt: formatTimestamp(match.receivedAt),
    capturedAt: match.capturedAt && formatTimestamp(match.capturedAt),
    clockWarning: match.isClockWrong ? "The phone’s clock was wrong, so rely on the time received." : "",
  };
}

function showResult(result) {
  const content = document.getElementById(result.templateId).content.cloneNode(true);
  for (const field of content.querySelectorAll("[data-field]")) field.textContent = result[field.dataset.field];
  resultContainer.replaceChildren(content);
  resultContainer.scrollIntoView({ block: "nearest" });
}

async function handleFileChange() {
  const [file] = fileInput.files;
  if (!file) return;
  currentFile = file;
  // Lets the same file be chosen again after a failure.
  fileInput.value = "";
  showResult({ templateId: "checking", fileName: file.name });
  const result = await verifyFile(file).catch(() => ({ templateId: "failed" }));
  if (file === currentFile) showResult({ ...result, fileName: file.name });
}

fileInput.addEventListener("change", handleFileChange);
