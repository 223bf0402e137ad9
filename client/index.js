import { registerRootComponent } from "expo";

import { deviceAdapters } from "./adapters";
import { App } from "./App";
import { requireHttpsApiUrl } from "./config/apiUrl";
import { createSession } from "./services/session";
import { runBackgroundSync } from "./services/uploads/backgroundSync";

deviceAdapters.crashReporter.startReporting(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);

const session = createSession({
  adapters: deviceAdapters,
  apiUrl: requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL),
});
deviceAdapters.backgroundTasks.registerSyncTask(() => runBackgroundSync(session));

registerRootComponent(() => <App adapters={deviceAdapters} session={session} />);
