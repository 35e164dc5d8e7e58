import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'check-plan';
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Must be called at module scope: the system runs the task without mounting any component.
 * @param {() => Promise<boolean>} checkPlan Resolves to whether the plan was fetched.
 */
export function defineBackgroundTask(checkPlan) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, async () => ((await checkPlan()) ? Success : Failed));
}

export async function setBackgroundTaskEnabled(isEnabled) {
  if (isEnabled) {
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  } else {
    await BackgroundTask.unregisterTaskAsync(TASK_NAME);
  }
}
