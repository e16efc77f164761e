import { getVisit } from "@shelftrail/domain/api/history";
import { MEMBER, OFFICE, OUR_OFFICE, OWNER_OR_OFFICE } from "../../support/accessRows";
import { phoneOn } from "../../support/changes";

async function skippedStop({ server, agency, admin, store }) {
  const phone = phoneOn(server.clock);
  const promoter = await agency.user("promoter");
  const [visit] = (await agency.route(promoter, { stores: [store] })).visits;
  await phone.send(promoter, phone.skip(visit));
  return { params: (await admin.call(getVisit, { params: visit })).exceptions[0] };
}

export default {
  "GET /visits": [MEMBER],
  "GET /visits/totals": [MEMBER],
  "GET /visits/:id": [OWNER_OR_OFFICE, ({ visit }) => ({ params: visit })],
  "GET /dashboard": [OFFICE, skippedStop],
  "GET /dashboard/trend": [OFFICE],
  "GET /exceptions": [OFFICE, skippedStop],
  "POST /exceptions/:id/close": [OUR_OFFICE, skippedStop],
  "POST /exceptions/close": [
    OFFICE,
    async (given) => ({ body: { exceptions: [(await skippedStop(given)).params.id] } }),
  ],
  "GET /photos": [OFFICE],
  "GET /reports/visits.csv": [OFFICE],
  "GET /reports/visits.xlsx": [OFFICE],
  "GET /reports/summary": [OFFICE],
  "GET /reports/tasks.csv": [OFFICE],
  "GET /reports/tasks.xlsx": [OFFICE],
  "GET /review": [OFFICE],
  "POST /review": [
    OUR_OFFICE,
    ({ visit }) => ({ body: { verdicts: [{ visitId: visit.id, exceptionIds: [] }] } }),
  ],
  "GET /reports/products.csv": [OFFICE],
  "GET /reports/products.xlsx": [OFFICE],
  "GET /reports/answers.csv": [OFFICE],
  "GET /reports/answers.xlsx": [OFFICE],
  "GET /reports/photos.pdf": [OFFICE],
};
