import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import openApi from "../../../server/openapi.json";

const API_DIRECTORY = path.join(__dirname, "../../api");
const CALL_PATTERN = /\bhttp\.(get|post|put|patch|delete|getUri)\(\s*(?:\{\s*url:\s*)?(?:["`]([^"`]+)["`])?/g;

const normalizePath = (urlPath) => urlPath.replace(/\$?\{[^}]+\}/g, "{}");

const serverOperations = Object.entries(openApi.paths).flatMap(([urlPath, operations]) =>
  Object.keys(operations).map((method) => `${method} ${normalizePath(urlPath)}`),
);
// ESLint allows calls on `http` only in this directory.
const appOperations = readdirSync(API_DIRECTORY)
  .flatMap((fileName) => [...readFileSync(path.join(API_DIRECTORY, fileName), "utf8").matchAll(CALL_PATTERN)])
  .map(
    ([, method, urlPath = "<not a literal>"]) => `${method === "getUri" ? "get" : method} ${normalizePath(urlPath)}`,
  );

test.each(appOperations)("openapi.json has %s", (operation) => {
  expect(serverOperations).toContain(operation);
});
