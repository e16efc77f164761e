import { OFFICE, OUR_OFFICE } from "../../support/accessRows";

const request = ({ agency, otherPromoter, store }) => ({
  from: agency.today(),
  to: agency.today(),
  promoterIds: [otherPromoter.id],
  balance: true,
  fill: false,
  fromContracts: false,
  needs: [{ storeId: store.id, times: 1, plannedMin: 30, templateIds: [] }],
});

const onProposal = async (world) => ({
  params: await world.agency.insert("proposals", {
    createdBy: world.supervisor.id,
    createdAt: world.server.clock.now(),
    startsOn: world.agency.today(),
    endsOn: world.agency.today(),
    promoterCount: 1,
    storeCount: 1,
    request: JSON.stringify(request(world)),
    status: "done",
    result: JSON.stringify({ routes: [], unplaced: [], alreadyPlanned: 1 }),
  }),
});

export default {
  "POST /proposals": [OUR_OFFICE, async (world) => ({ body: request(world) })],
  "GET /proposals": [OFFICE, onProposal],
  "GET /proposals/:id": [OUR_OFFICE, onProposal],
  "GET /proposals/:id/request": [OUR_OFFICE, onProposal],
  "POST /proposals/:id/accept": [OUR_OFFICE, onProposal],
  "DELETE /proposals/:id": [OUR_OFFICE, onProposal],
  "POST /placements/suggest": [
    OUR_OFFICE,
    async ({ agency, visit }) => ({ body: { date: agency.today(), visitIds: [visit.id] } }),
  ],
};
