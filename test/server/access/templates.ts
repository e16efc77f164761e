import { OFFICE, OUR_OFFICE } from "../../support/accessRows";

const steps = [{ label: "Shelf is tidy", type: "checkbox", required: true }];

export default {
  "GET /templates": [OFFICE],
  "POST /templates": [OFFICE, () => ({ body: { name: "Restock", steps } })],
  "GET /templates/:id": [OUR_OFFICE, ({ template }) => ({ params: template })],
  "PATCH /templates/:id": [OUR_OFFICE, ({ template }) => ({ params: template, body: { steps } })],
  "DELETE /templates/:id": [
    OUR_OFFICE,
    async ({ agency }) => ({ params: await agency.template() }),
  ],
};
