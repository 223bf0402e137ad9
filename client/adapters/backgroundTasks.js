import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "sync";
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTasks = {
  /**
   * Has the system call `runTask()` from time to time while the phone is connected. An entry point calls this at module
   * level, because the system can start the app without its screens.
   */
  registerSyncTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
    return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
