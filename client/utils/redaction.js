const MAX_TEXT_LENGTH = 1000;

const PLACEHOLDERS_BY_PATTERN = [
  [/\b[a-z][a-z\d+.-]*:\/\/\S+/gi, "[url]"],
  [/[^\s@=]+@[^\s@]+\.[^\s@,]+/g, "[email]"],
  // A path may have spaces, so it extends to the end of its line.
  [/\S*users\/[\da-f-]{36}.*/gi, "[path]"],
  [/"[^"]*"|“[^”]*”/g, "[text]"],
  [/(?=[\w-]*\d)[\w-]{20,}(\.[\w-]+)*/g, "[id]"],
  [/-?\d{1,3}\.\d{3,}/g, "[number]"],
];

/** Replaces the parts of an error message that can identify a person, a place, a project or a session. */
export const redactPersonalData = (text) =>
  PLACEHOLDERS_BY_PATTERN.reduce(
    (redactedText, [pattern, placeholder]) => redactedText.replace(pattern, placeholder),
    text.slice(0, MAX_TEXT_LENGTH),
  );
