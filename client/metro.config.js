const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const { requireHttpsApiUrl } = require("./config/apiUrl");

// Fails the build, instead of producing an app that refuses to start.
requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = withNativeWind(getDefaultConfig(__dirname), require("./nativewind.config"));
