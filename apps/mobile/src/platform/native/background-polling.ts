import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { presentDueEntries } from '@/services/notifications/present-due-entries';
import { restoreSession } from '@/services/session';

/** The system stores this name, so later releases must keep defining it. */
const TASK_NAME = 'kievit.poll-inbox';
/** The shortest interval that Android's WorkManager accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

// Defined at module scope: a background launch evaluates the entry point's imports but mounts no component.
TaskManager.defineTask(TASK_NAME, async () => {
  try {
    await restoreSession();
    await presentDueEntries();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

export function setBackgroundPolling(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
