import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import type { Services } from "..";

const TASK = "shelftrail.send-outbox";
/** The least that the systems allow. They run it later, or never, as they see fit. */
const INTERVAL_MINUTES = 15;

/** Call it as the entry file loads: the system may start the app for this task alone, with no screen. */
export function sendInBackground({ session, online, outbox }: Services) {
  TaskManager.defineTask(TASK, async () => {
    await session.restore();
    await online.wake();
    await outbox.sendAll();
    return BackgroundTask.BackgroundTaskResult.Success;
  });

  let registered: boolean | undefined;
  session.subscribe(() => {
    const wanted = session.current()?.user.role === "promoter";
    if (wanted === registered) return;
    registered = wanted;
    const request = wanted
      ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK);
    // Sending never depends on this task, so a refusal is only a reason to ask again later.
    request.catch(() => (registered = undefined));
  });
}
