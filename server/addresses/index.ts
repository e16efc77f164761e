import { geocode } from "@shelftrail/domain/api/geocode";
import { handleInSteps } from "../http/handler";
import type { Subject } from "../subject";
import { whereabouts } from "./whereabouts";

const search = handleInSteps(
  geocode,
  async ({ query, actor, transact, services: { planner } }) => ({
    items: await planner.findAddresses(
      query.q,
      await whereabouts(transact, planner, actor.timezone),
    ),
  }),
);

export const addresses: Subject = { handlers: [search] };
