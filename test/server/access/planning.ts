import { addDays } from "@shelftrail/domain/rules/dates";
import { OFFICE, OUR_OFFICE } from "../../support/accessRows";
import { counterByServer } from "../../support/counter";

const nextDay = counterByServer();
const freeDay = (agency) => addDays(agency.today(), 100 + nextDay(agency.server));
const week = ({ agency }) => ({ from: agency.today() });
const asQuery = async (world) => ({ query: week(world) });
const asBody = async (world) => ({ body: week(world) });

const schedule = ({ agency, promoter, store }) => ({
  promoterId: promoter.id,
  weekday: 1,
  everyWeeks: 1,
  startsOn: agency.today(),
  stops: [{ storeId: store.id, templateIds: [], plannedMin: 30 }],
});

const onSchedule = (body) => async (world) => {
  const fields = schedule(world);
  const stops = JSON.stringify(fields.stops);
  return { params: await world.agency.insert("schedules", { ...fields, stops }), body };
};

const onAbsence =
  (body) =>
  async ({ agency, promoter }) => {
    const day = freeDay(agency);
    return {
      params: await agency.insert("absences", {
        promoterId: promoter.id,
        startsOn: day,
        endsOn: day,
      }),
      body,
    };
  };

export default {
  "GET /week": [OFFICE, asQuery],
  "GET /week/summary": [OFFICE, asQuery],
  "GET /week/unvisited": [OFFICE, asQuery],
  "POST /week/copy": [OFFICE, asBody],
  "POST /week/optimize": [OFFICE, asBody],
  "POST /week/publish": [OFFICE, asBody],
  "POST /week/repeat": [OFFICE, asBody],
  "GET /schedules": [OFFICE, onSchedule()],
  "GET /schedules/:id": [OUR_OFFICE, onSchedule()],
  "POST /schedules": [OUR_OFFICE, async (world) => ({ body: schedule(world) })],
  "PATCH /schedules/:id": [OUR_OFFICE, onSchedule({ everyWeeks: 2 })],
  "DELETE /schedules/:id": [OUR_OFFICE, onSchedule()],
  "POST /schedules/from-routes": [
    OUR_OFFICE,
    async ({ route }) => ({ body: { routeIds: [route.id] } }),
  ],
  "POST /schedules/hand-over": [
    OUR_OFFICE,
    async ({ agency, promoter }) => {
      const leaver = await agency.user("promoter", { status: "inactive" });
      return { body: { promoterId: leaver.id, successorId: promoter.id } };
    },
  ],
  "POST /schedules/generate": [
    OFFICE,
    async ({ agency }) => ({ body: { from: agency.today(), to: agency.today() } }),
  ],
  "GET /absences": [OFFICE],
  "POST /absences": [
    OUR_OFFICE,
    async ({ agency, promoter }) => {
      const day = freeDay(agency);
      return { body: { promoterId: promoter.id, from: day, to: day } };
    },
  ],
  "GET /absences/:id": [OUR_OFFICE, onAbsence()],
  "PATCH /absences/:id": [OUR_OFFICE, onAbsence({ coverId: null })],
  "DELETE /absences/:id": [OUR_OFFICE, onAbsence()],
  "GET /placements": [OFFICE, async ({ agency }) => ({ query: { date: agency.today() } })],
  "POST /placements": [
    OUR_OFFICE,
    async ({ agency, promoter, store }) => {
      const { visits } = await agency.route(promoter, { date: freeDay(agency), stores: [store] });
      return {
        body: {
          visits: [{ visitId: visits[0].id, promoterId: promoter.id, date: freeDay(agency) }],
        },
      };
    },
  ],
};
