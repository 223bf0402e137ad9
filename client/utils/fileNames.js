// 60 characters of four UTF-8 bytes and an extension stay under the usual limit of 255 bytes.
const MAX_STEM_LENGTH = 60;

/** Makes `fileName`, which has an extension, valid as one path segment on iOS, Android and Windows. */
export function sanitizeFileName(fileName) {
  const [, stem, extension = ""] = /^(.*?)(\.\w{1,8})?$/.exec(
    fileName.replace(/[\0-\x1f\s"#%*/:<>?[\\\]^`{|}]+/g, " "),
  );
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join("");
  return (shortStem.replace(/^[ .]+|[ .]+$/g, "") || "Snapline") + extension;
}
