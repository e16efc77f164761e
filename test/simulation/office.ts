import { EVERY_STEP_TYPE } from "../support/agency";

export const STEPS = [
  ...EVERY_STEP_TYPE,
  {
    id: "aisle",
    label: "Products",
    type: "products",
    required: true,
    fields: ["present", "price"],
  },
];

/** A supervisor who changes plans through the API while phones are out. Some edits are refused. */
export function meddlingOffice({ admin }, stores, templates, chance, tally) {
  const productIds = [];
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

    async editProducts() {
      const gone = productIds.length > 4 && productIds.splice(chance.below(productIds.length), 1);
      if (gone) await admin.send("DELETE", `/products/${gone}`);
      else {
        const name = `Café ${chance.below(1e6)}`;
        productIds.push((await admin.send("POST", "/products", { name })).body.id);
      }
      tally("product lists changed");
    },

    /** Renames every step and adds a required one, which work on the old version must not need. */
    async editTemplate() {
      const edition = chance.below(1e6);
      const steps = [
        ...STEPS.map((step) => ({ ...step, label: `${step.label} ${edition}` })),
        { label: "Faces counted", type: "number", required: true },
      ];
      const path = `/templates/${chance.pick(templates).id}`;
      if ((await admin.send("PATCH", path, { steps })).status < 300) tally("templates edited");
    },
  };
}
