// Number.toLocaleString would create a formatter on every call, which is slow in long lists.
const NUMBER_FORMAT = new Intl.NumberFormat("en-US");

export const formatNumber = (number) => NUMBER_FORMAT.format(number);

/** "1 photo" or "4,870 photos". */
export const formatCount = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;

export const capitalizeFirstLetter = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

/** The first letters of the first and last words: "MR" for "Maria del Carmen Reyes". */
export function getInitials(displayName) {
  const letters = displayName
    .trim()
    .split(/\s+/)
    .map(([firstCharacter = ""]) => firstCharacter.toUpperCase());
  return letters.length > 1 ? letters[0] + letters.at(-1) : letters[0];
}

/** The bytes of an ArrayBuffer in lower-case hexadecimal. */
export const formatHex = (buffer) =>
  Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, "0")).join("");

export const abbreviateSha256 = (sha256) => `${sha256.slice(0, 8)}…${sha256.slice(-8)}`;
