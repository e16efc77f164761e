import { addDays } from "@shelftrail/domain/rules/dates";
import { OFFICE, OUR_OFFICE } from "../../support/accessRows";

let daysUsed = 0;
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
  "POST /schedules/generate": [
    OFFICE,
    async ({ agency }) => ({ body: { from: agency.today(), to: agency.today() } }),
  ],
  "GET /absences": [OFFICE],
  "POST /absences": [
    OUR_OFFICE,
    async ({ agency, promoter }) => {
      const day = addDays(agency.today(), (daysUsed += 1));
      return { body: { promoterId: promoter.id, from: day, to: day } };
    },
  ],
  "DELETE /absences/:id": [
    OUR_OFFICE,
    async ({ agency, promoter }) => {
      const days = { startsOn: agency.today(), endsOn: agency.today() };
      return { params: await agency.insert("absences", { promoterId: promoter.id, ...days }) };
    },
  ],
};
