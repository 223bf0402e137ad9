module.exports = {
  input: require.resolve("./global.css"),
  // NativeWind's default of 14 would make every rem-based size smaller than Tailwind's scale.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
