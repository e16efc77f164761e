import { EVERY_STEP_TYPE } from "../support/agency";

/** A supervisor who changes plans through the API while phones are out. Some edits are refused. */
export function meddlingOffice({ admin }, stores, templates, chance, tally) {
  const someTemplates = () => [chance.pick(templates).id];
  const routeEdits = {
    "stops removed": (_, visit) => admin.send("DELETE", `/visits/${visit.id}`),
    "stops given other tasks": (_, visit) =>
      admin.send("PATCH", `/visits/${visit.id}`, { templateIds: someTemplates() }),
    "stops added": (route) =>
      admin.send("POST", "/visits", {
        routeId: route.id,
        storeId: chance.pick(stores).id,
        templateIds: someTemplates(),
        plannedMin: 20,
      }),
    "routes unpublished and published again": async (route) => {
      await admin.send("POST", `/routes/${route.id}/unpublish`, {});
      return admin.send("POST", `/routes/${route.id}/publish`, {});
    },
  };

  return {
    async editRoute(route) {
      const name = chance.pick(Object.keys(routeEdits));
      const { status } = await routeEdits[name](route, chance.pick(route.visits));
      if (status < 300) tally(name);
    },

    /** Renames every step and adds a required one, which work on the old version must not need. */
    async editTemplate() {
      const edition = chance.below(1e6);
      const steps = [
        ...EVERY_STEP_TYPE.map((step) => ({ ...step, label: `${step.label} ${edition}` })),
        { label: "Faces counted", type: "number", required: true },
      ];
      const path = `/templates/${chance.pick(templates).id}`;
      if ((await admin.send("PATCH", path, { steps })).status < 300) tally("templates edited");
    },
  };
}
