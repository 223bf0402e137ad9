// `npm run dev:reset`: deletes the development database and its media. The next start seeds them again.
import { runDevServerCommand } from "./processes.mjs";

runDevServerCommand(["drop"]);
