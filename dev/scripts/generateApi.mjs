// `npm run generate:api`: writes the server's OpenAPI document, and the app's types and input limits from it.
// With --check it writes nothing, and fails when a file is out of date.
import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import generateTypes, { astToString, COMMENT_HEADER } from "openapi-typescript";

import { exitWithMessage, readProgramOutput, resolveFromRoot } from "./processes.mjs";

const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "minItems", "maxItems"];

/** Maps the values of `object`, and drops the results that are empty objects. */
function mapNonEmpty(object, mapValue) {
  const entries = Object.entries(object).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function getFieldLimits(field) {
  // A nullable field has its limits in the first alternative.
  const schema = { ...field, ...field.anyOf?.[0] };
  const limits = Object.fromEntries(Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
  if (typeof schema.default === "number") limits.default = schema.default;
  return { ...limits, ...(schema.items && mapNonEmpty({ items: schema.items }, getFieldLimits)) };
}

const formatJson = (value) => `${JSON.stringify(value, null, 2)}\n`;

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
const openApi = JSON.parse(
  readProgramOutput("poetry", ["run", "snapline", "openapi"], { cwd: resolveFromRoot("server") }),
);
const contentsByPath = {
  "server/openapi.json": formatJson(openApi),
  "client/config/inputLimits.json": formatJson(
    mapNonEmpty(openApi.components.schemas, ({ properties = {} }) => mapNonEmpty(properties, getFieldLimits)),
  ),
  "client/api/schema.d.ts":
    COMMENT_HEADER + astToString(await generateTypes(openApi, { rootTypes: true, rootTypesNoSchemaPrefix: true })),
};

for (const [filePath, content] of Object.entries(contentsByPath)) {
  if (!options.check) writeFileSync(resolveFromRoot(filePath), content);
  else if (readFileSync(resolveFromRoot(filePath), "utf8") !== content)
    exitWithMessage(`${filePath} is out of date. Run: npm run generate:api`);
}
