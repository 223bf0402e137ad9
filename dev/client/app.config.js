const path = require("node:path");

const { expo } = require("../../client/app.json");

const CLIENT_DIRECTORY = path.join(__dirname, "../../client");
const resolveAssetPath = (_key, value) =>
  value.startsWith?.("./assets/") ? path.join(CLIENT_DIRECTORY, value) : value;

/** The app's own configuration, plus the browser preview. */
module.exports = {
  ...JSON.parse(JSON.stringify(expo), resolveAssetPath),
  platforms: [...expo.platforms, "web"],
  web: { bundler: "metro", output: "single" },
};
