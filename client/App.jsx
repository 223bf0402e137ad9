import "./global.css";

import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import { AppProviders } from "./components/app/AppProviders";

const routeContext = require.context("./app", true, /\.jsx?$/);

SplashScreen.preventAutoHideAsync();

export function App({ adapters, session }) {
  return (
    <AppProviders adapters={adapters} session={session}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
