// The development entry point. It hands fakes to the app; on a phone it keeps the real camera, sensors and files.
// Modules are required at run time: the phone's adapters cannot load in a browser, and Skia reads CanvasKit on import.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createDeviceStore } from "./deviceStore";

const deviceStore = createDeviceStore();

function registerApp({ adapters, apiUrl }) {
  const { App } = require("../../client/App");
  const { runBackgroundSync } = require("../../client/services/uploads/backgroundSync");
  const { createSession } = require("../../client/services/session");
  const { DevPanel } = require("./panel/DevPanel");
  const session = createSession({ adapters, apiUrl });
  adapters.backgroundTasks.registerSyncTask(() => runBackgroundSync(session));

  registerRootComponent(() => (
    <DevPanel deviceStore={deviceStore}>
      <App adapters={adapters} session={session} />
    </DevPanel>
  ));
}

if (Platform.OS === "web") require("./browserHost").prepareBrowserHost(deviceStore).then(registerApp);
else registerApp(require("./phoneHost").preparePhoneHost(deviceStore));
