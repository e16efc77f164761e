import { createRoute, getRoute, listRoutes, publishRoute } from "@shelftrail/domain/api/routes";
import { AVENIDA_PAULISTA } from "./agency";

/** On one line north of Avenida Paulista; a step is about 1.1 km. */
export const stepsNorth = (steps) => ({
  lat: AVENIDA_PAULISTA.lat + steps / 100,
  lon: AVENIDA_PAULISTA.lon,
});

export const stopsAt = (stores, fields = {}) =>
  stores.map(({ id }) => ({ storeId: id, templateIds: [], plannedMin: 30, ...fields }));

export const storeIdsOn = (route) => route.visits.map(({ storeId }) => storeId);
export const idsOf = (records) => records.map(({ id }) => id);

/** A company whose supervisor plans through the API. Its `stores` lie 1, 2, 3… steps north. */
export async function planningOffice(server, storeCount = 4) {
  const agency = await server.agency();
  const { lat: homeLat, lon: homeLon } = AVENIDA_PAULISTA;
  const supervisor = await agency.user("supervisor");
  const [ana, bruno, stores] = await Promise.all([
    agency.user("promoter", { name: "Ana", homeLat, homeLon, supervisorId: supervisor.id }),
    agency.user("promoter", { name: "Bruno" }),
    Promise.all(Array.from({ length: storeCount }, (_, i) => agency.store(stepsNorth(i + 1)))),
  ]);

  const draft = (promoter, visited = stores, fields = {}) =>
    supervisor.call(createRoute, {
      body: { promoterId: promoter.id, date: agency.today(), stops: stopsAt(visited), ...fields },
    });
  const publish = ({ id }) => supervisor.call(publishRoute, { params: { id } });

  return {
    agency,
    supervisor,
    ana,
    bruno,
    stores,
    draft,
    publish,
    published: async (...plan) => publish(await draft(...plan)),
    async deletedTemplate() {
      const template = await agency.template();
      await supervisor.send("DELETE", `/templates/${template.id}`);
      return template;
    },
    reread: ({ id }) => supervisor.call(getRoute, { params: { id } }),
    routesOf: async ({ id }) =>
      (await supervisor.call(listRoutes, { query: { promoterId: id } })).items,
    /** The status and code of a refusal. */
    async refusal(method, path, sent = undefined) {
      const { status, body } = await supervisor.send(method, path, sent);
      return `${status} ${body.code}`;
    },
  };
}

/** Counts every press in the page from now on. */
export async function countTaps(page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener("pointerdown", () => globalThis.taps++, true);
  });
  return () => page.evaluate(() => globalThis.taps);
}
