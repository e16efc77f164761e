import { getShelfList } from "@shelftrail/domain/api/products";
import { PASSWORD } from "../support/agency";
import { emptyDisk, launchApp } from "../support/nodePhone";
import { badNetwork } from "./badNetwork";

const KILL_RATE = 0.015;

/** A phone on a bad network, whose app can be killed before any write to storage or to a file. */
export async function unluckyPhone(server, user, chance, tally) {
  const disk = emptyDisk();
  let calm = true;
  let online = true;
  // The query cache is saved some time after it changes, and a reply can arrive long after it left.
  let savedPlan;
  let slowPlan;
  const network = badNetwork(chance, tally, () => calm);

  async function launch() {
    const app = launchApp({
      server,
      disk,
      online,
      network,
      beforeWrite: () => !calm && chance.happens(KILL_RATE) && app.kill(),
    });
    app.plan = savedPlan;
    slowPlan = undefined;
    await app.session.restore();
    await app.outbox
      ?.recoverPhotos(app.snap())
      .catch((error) => app.isAlive() && Promise.reject(error));
    await app.rest();
    return app;
  }

  const phone = {
    app: await launch(),
    now: () => server.clock.now().toISOString(),
    /** The product list as it was last downloaded. */
    shelf: { stamp: undefined, items: [] },

    async reopenIfKilled() {
      while (!phone.app.isAlive()) {
        tally("app restarts");
        await phone.app.rest();
        phone.app = await launch();
      }
    },

    async refreshPlan() {
      const { app } = phone;
      app.plan = slowPlan ?? app.plan;
      slowPlan = undefined;
      savedPlan = app.plan;
      await app.outbox.forget(app.agenda().spentIds);
      const plan = online && (await app.fetchPlan().catch(() => null));
      if (plan && !calm && chance.happens(0.3)) {
        tally("slow plans");
        slowPlan = plan;
      } else if (plan) app.plan = plan;
      savedPlan ??= app.plan;
      const { stamp = phone.shelf.stamp } = app.plan.productLists[0] ?? {};
      if (online && stamp !== phone.shelf.stamp) {
        const list = await app.api.call(getShelfList).catch(() => null);
        if (list) phone.shelf = { ...list, stamp };
      }
      await phone.reopenIfKilled();
    },

    async setOnline(next) {
      online = next;
      await phone.app.setOnline(next);
      await phone.reopenIfKilled();
    },

    /** Lets the outbox finish what it is doing, and end a pause. */
    async wait() {
      await phone.app.rest();
      await phone.app.fireTimers();
      await phone.reopenIfKilled();
    },

    /** Back on good Wi-Fi: reconnecting alone must deliver everything. */
    async comeHome() {
      await phone.setOnline(false);
      calm = true;
      await phone.setOnline(true);
    },
  };

  await phone.app.signIn(user, PASSWORD);
  await phone.refreshPlan();
  calm = false;
  return phone;
}
