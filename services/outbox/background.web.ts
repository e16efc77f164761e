import type { Services } from "..";

/** A closed tab cannot send. The browser is asked instead not to evict the work that waits in it. */
export function sendInBackground({ outbox }: Pick<Services, "outbox">) {
  const stop = outbox.subscribe(() => {
    if (outbox.state().items.length === 0) return;
    stop();
    void navigator.storage?.persist();
  });
}
