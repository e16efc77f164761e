import { OFFICE, OUR_MARK, OUR_OFFICE } from "../../support/accessRows";

const terms = { times: 2, per: "week", plannedMin: 30, startsOn: "2026-01-05", priceCents: 3500 };

const newLine = async ({ agency, template }) => ({
  ...terms,
  templateId: template.id,
  storeId: (await agency.store({ name: OUR_MARK })).id,
});
const withLine = (more) => async (world) => {
  const params = await world.agency.insert("contracts", await newLine(world));
  return { params, ...more?.(params) };
};
const inMarch = withLine(() => ({ query: { from: "2026-03-01", to: "2026-03-31" } }));

export default {
  "GET /contracts": [OFFICE, withLine()],
  "POST /contracts": [OUR_OFFICE, async (world) => ({ body: await newLine(world) })],
  "POST /contracts/many": [
    OUR_OFFICE,
    ({ template, store }) => ({
      body: { ...terms, templateId: template.id, storeIds: [store.id] },
    }),
  ],
  "GET /contracts/:id": [OUR_OFFICE, withLine()],
  "PATCH /contracts/:id": [
    OUR_OFFICE,
    withLine(() => ({ body: { times: 1, from: "2026-03-16" } })),
  ],
  "DELETE /contracts/:id": [OUR_OFFICE, withLine(() => ({ query: { takeOff: true } }))],
  "POST /contracts/end": [OFFICE, withLine(() => ({ body: { own: true, endsOn: "2026-03-15" } }))],
  "GET /contracts/surplus": [OFFICE, withLine()],
  "POST /contracts/surplus/remove": [
    OFFICE,
    withLine(({ id }) => ({ body: { contractIds: [id] } })),
  ],
  "GET /coverage": [OFFICE, inMarch],
  "GET /coverage/shares": [OFFICE, inMarch],
  "GET /coverage/totals": [OFFICE, inMarch],
};
