import { addDays } from "@shelftrail/domain/rules/dates";
import { MEMBER, OUR_OFFICE, OWNER_OR_OFFICE } from "../../support/accessRows";
import { counterByServer } from "../../support/counter";

const nextDay = counterByServer();
const freeDay = ({ agency, promoter }) => ({
  promoterId: promoter.id,
  date: addDays(agency.today(), nextDay(agency.server)),
});
const newDraft = (world) =>
  world.agency.route(world.promoter, { ...freeDay(world), stores: [world.store], status: "draft" });
const onRoute = (body) => async (world) => ({ params: await newDraft(world), body: body?.(world) });
const onStop = (body) => async (world) => ({ params: (await newDraft(world)).visits[0], body });

export default {
  "GET /routes": [MEMBER],
  "GET /routes/:id": [OWNER_OR_OFFICE, async ({ route }) => ({ params: route })],
  "POST /routes": [
    OUR_OFFICE,
    async (world) => ({ body: { ...freeDay(world), stops: [{ storeId: world.store.id }] } }),
  ],
  "PATCH /routes/:id": [OUR_OFFICE, onRoute(() => ({ version: 1, startTime: "09:00" }))],
  "DELETE /routes/:id": [OUR_OFFICE, onRoute()],
  "POST /routes/:id/optimize": [OUR_OFFICE, onRoute()],
  "POST /routes/:id/publish": [OUR_OFFICE, onRoute()],
  "POST /routes/:id/unpublish": [OUR_OFFICE, onRoute()],
  "POST /routes/:id/move": [OUR_OFFICE, onRoute(freeDay)],
  "POST /routes/:id/copy": [OUR_OFFICE, onRoute(freeDay)],
  "POST /visits": [
    OUR_OFFICE,
    async ({ route, store }) => ({ body: { routeId: route.id, storeId: store.id } }),
  ],
  "PATCH /visits/:id": [OUR_OFFICE, onStop({ plannedMin: 45 })],
  "DELETE /visits/:id": [OUR_OFFICE, onStop()],
};
