const UNITS = ["KB", "MB", "GB", "TB"];

/** "240 KB", "1.1 MB" or "10 GB", in the decimal units that phones use for storage. */
export function formatBytes(byteCount) {
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
