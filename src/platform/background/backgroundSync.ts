import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'gatefold-sync';
/** The shortest interval that Android allows. iOS treats it as a hint. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: the system may launch the app only to run the task. */
export function registerBackgroundSync(synchronize: () => Promise<boolean>): Promise<void> {
  TaskManager.defineTask(TASK_NAME, async () => {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    return (await synchronize()) ? Success : Failed;
  });
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
