// ESLint restrictions for the built-ins that Node and Chromium have and that Hermes 250829098 (React Native 0.86) and
// Expo's polyfills lack. Code that uses one passes every test and throws on a phone.

const message = "Hermes does not implement this.";

const STATIC_MEMBERS = {
  Array: ["fromAsync"],
  Error: ["isError"],
  Intl: ["DisplayNames", "DurationFormat", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["try", "withResolvers"],
  RegExp: ["escape"],
  Uint8Array: ["fromBase64", "fromHex"],
};
const INSTANCE_METHODS = {
  AbortSignal: ["throwIfAborted"],
  Array: ["toSorted"],
  DateTimeFormat: ["formatRange", "formatRangeToParts"],
  Set: ["difference", "intersection", "isDisjointFrom", "isSubsetOf", "isSupersetOf", "symmetricDifference", "union"],
  String: ["isWellFormed", "toWellFormed"],
  Uint8Array: ["toBase64", "toHex"],
};

const ITERATOR_CALL =
  "CallExpression.object:matches([callee.property.name=/^(entries|keys|values)$/][arguments.length=0], [callee.property.name='matchAll'])";

module.exports = {
  globals: ["crypto", "FinalizationRegistry", "Iterator"].map((name) => ({ name, message })),
  properties: [
    ...Object.entries(STATIC_MEMBERS).flatMap(([object, names]) =>
      names.map((property) => ({ object, property, message })),
    ),
    ...Object.values(INSTANCE_METHODS).flatMap((names) => names.map((property) => ({ property, message }))),
  ],
  iteratorHelpers: {
    selector: `MemberExpression[property.name!='next'] > ${ITERATOR_CALL}`,
    message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
  },
};
