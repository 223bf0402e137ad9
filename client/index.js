import { registerRootComponent } from "expo";

import { deviceAdapters } from "./adapters";
import { App } from "./App";
import { createSession } from "./services/session";

const session = createSession({ adapters: deviceAdapters, apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App adapters={deviceAdapters} session={session} />);
