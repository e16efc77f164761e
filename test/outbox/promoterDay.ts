import { sync } from "@shelftrail/domain/api/sync";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { onTestFinished } from "vitest";
import { startStandIn } from "../standIn";
import { AVENIDA_PAULISTA, EVERY_STEP_TYPE } from "../support/agency";
import { launchApp } from "../support/nodePhone";

export const HERE = { ...AVENIDA_PAULISTA, accuracyM: 8, mocked: false };

/** A promoter with a route on the stand-in, whose app has fetched it and then lost its signal. */
export async function promoterDay({ stops = 2, steps = EVERY_STEP_TYPE } = {}) {
  const server = await startStandIn();
  onTestFinished(server.stop);
  server.clock.set("2026-03-11T13:00:00.000Z");
  const { rows } = server;
  const user = rows.users.add({ name: "Ana Souza", email: "ana@agency.test", role: "promoter" });
  const template = rows.saveTemplate({ name: "Shelf audit", steps });
  const store = rows.stores.add({ name: "Mercado Sol", address: "", ...AVENIDA_PAULISTA });
  const planRoute = (date) =>
    rows.addRoute({
      promoterId: user.id,
      date,
      published: true,
      stops: Array(stops).fill({ storeId: store.id, templateIds: [template.id] }),
    }).visits;

  const day = {
    server,
    user,
    template,
    planRoute,
    visits: planRoute(rows.today()),
    step: (stepId) => ({ templateId: template.id, stepId }),
    /** A test replaces these two to tamper with requests and with storage. */
    network: (request, pass) => pass(request),
    beforeWrite: () => undefined,
    held: ({ id }) => rows.visits.need(id),
    batchSizes: () => server.sentTo(sync).map(({ changes }) => changes.length),

    /** Another run of the app on the same disk, with the plan that the first one fetched. */
    async launch() {
      const app = launchApp({
        server,
        disk: day.app?.disk,
        online: false,
        network: (request, pass) => day.network(request, pass),
        beforeWrite: (key, value) => day.beforeWrite(key, value),
      });
      app.plan = day.app?.plan;
      await app.session.restore();
      await app.rest();
      return app;
    },

    async restart() {
      day.app.kill();
      return (day.app = await day.launch());
    },

    async workWhole(visit) {
      const { outbox } = day.app;
      const stop = day.app.stop(visit);
      await outbox.checkIn(stop, HERE);
      await outbox.answer(stop, day.step("tidy"), true);
      await outbox.answer(stop, day.step("price"), 12.9);
      server.clock.advance(10 * MINUTE_MS);
      await outbox.checkOut(stop);
    },
  };

  day.app = await day.launch();
  await day.app.session.begin(server.sessionOf(user));
  day.app.plan = await day.app.fetchPlan();
  day.stop = day.app.stop(day.visits[0]);
  return day;
}
