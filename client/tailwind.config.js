const path = require("node:path");

const { MAX_CONTENT_WIDTH, THEME_COLORS } = require("./config/theme");

const colorTokens = Object.keys(THEME_COLORS.light);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "{app,components}/**/*.{js,jsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // ThemeScope sets these variables.
    colors: Object.fromEntries(colorTokens.map((token) => [token, `var(--color-${token})`])),
    extend: { maxWidth: { content: `${MAX_CONTENT_WIDTH}px` } },
  },
};
