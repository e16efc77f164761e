import { formWithFile } from "../../../dev/server/apiClient";
import { reportOf } from "../../../server/sheets/import/importer";
import { ADMIN, OFFICE, OUR_MARK, OUR_OFFICE } from "../../support/accessRows";

const sheet = (text) => () => ({ query: { dryRun: true }, body: formWithFile(Buffer.from(text)) });

export default {
  "GET /geocode": [OFFICE, () => ({ query: { q: "Avenida Paulista, 1578, São Paulo" } })],
  "POST /stores/import": [OFFICE, sheet("name,lat,lon\nMercado Sol,-23.56,-46.65")],
  "POST /users/import": [ADMIN, sheet("name,email\nAna Lima,ana@agency.test")],
  "GET /stores/export.csv": [OFFICE],
  "GET /stores/export.xlsx": [OFFICE],
  "POST /schedules/import": [OFFICE, sheet("promoter,store,day\nAna Lima,Mercado Sol,Monday")],
  "POST /contracts/import": [OFFICE, sheet("store,visits per week\nMercado Sol,2")],
  "POST /products/import": [OFFICE, sheet("name,ean\nSuco de uva,7891000100103")],
  "GET /schedules/export.csv": [OFFICE],
  "GET /schedules/export.xlsx": [OFFICE],
  "GET /products/export.csv": [OFFICE],
  "GET /products/export.xlsx": [OFFICE],
  "GET /imports/:id": [
    OUR_OFFICE,
    async ({ agency, server }) => {
      const outline = { sheets: [OUR_MARK], columns: [], mapping: {}, rows: 0 };
      const report = JSON.stringify(reportOf(outline, false, { rows: [] }));
      const { id } = await agency.insert("imports", {
        kind: "stores",
        touchedAt: server.clock.now(),
        report,
      });
      return { params: { id } };
    },
  ],
};
