// Google returns to an iOS app through a URL scheme that is its reversed client id. A build without Google sign-in
// still needs the plugin, which also adds the library's dependencies to the Podfile.
const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || "unconfigured.apps.googleusercontent.com";
const iosUrlScheme = googleClientId.split(".").reverse().join(".");

/** Extends app.json with the configuration that depends on the build's environment. */
module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, ["react-native-nitro-google-signin", { iosUrlScheme }]],
});
