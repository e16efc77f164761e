import { getOwnStreets, getRoadLegs, getStreets } from "@shelftrail/domain/api/roads";
import { DAYS_CACHED_AHEAD } from "@shelftrail/domain/api/today";
import { getTraffic, getTrafficFit, updateTraffic } from "@shelftrail/domain/api/traffic";
import { addDays } from "@shelftrail/domain/rules/dates";
import { logChange } from "../audit/log";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion } from "../http/writes";
import type { Subject } from "../subject";
import { roadsOf } from "./store";
import { streetsOf, type DayToDraw } from "./streets";
import { loadSpeeds, loadTraffic, roadTables } from "./tables";
import { fitTraffic } from "./trafficFit";

const legs = handle(getRoadLegs, async ({ tx, body }) => {
  const [table] = await roadTables(tx, [body]);
  return {
    roads: table && {
      points: body.points,
      metres: Array.from(table.metres),
      seconds: Array.from(table.seconds),
    },
  };
});

const streets = handle(getStreets, ({ tx, body }) => streetsOf(tx, body.days));

const selectOwnDays = statement<DayToDraw>(`
  select (select travel_mode from users where id = $1) as "travelMode", to_json(
    json_build_object('lat', start_lat, 'lon', start_lon) || array(
      select (select json_build_object('lat', lat, 'lon', lon) from stores where id = store_id)
      from visits where route_id = routes.id and not cancelled order by seq)) as points
  from routes where promoter_id = $1 and date between $2 and $3 and status <> 'draft' and not deleted`);

const ownStreets = handle(getOwnStreets, async ({ tx, actor: { id, today } }) =>
  streetsOf(
    tx,
    await tx.run(selectOwnDays, [id, addDays(today, -1), addDays(today, DAYS_CACHED_AHEAD)]),
  ),
);

const trafficOf = async (tx: Tx) => ({
  ...(await loadTraffic(tx)),
  id: tx.companyId,
  mapLoaded: (await roadsOf(tx)) !== null,
});

const lockTraffic = statement<{ version: number }>(`
  insert into traffic default values
  on conflict (company_id) do update set factors = traffic.factors returning version`);
const mergeFactors = statement("update traffic set factors = factors || $1");

const traffic = handle(getTraffic, ({ tx }) => trafficOf(tx));

const changeTraffic = handle(
  updateTraffic,
  async ({ tx, actor, body: { version, ...factors } }) => {
    checkVersion(version, (await tx.run(lockTraffic))[0]);
    const { version: was, ...from } = await loadTraffic(tx);
    await tx.run(mergeFactors, [JSON.stringify(factors)]);
    const saved = await trafficOf(tx);
    const changes = { traffic: { from, to: { ...from, ...factors } } };
    if (saved.version > was) await logChange(tx, actor.id, { action: "settings_changed", changes });
    return saved;
  },
);

const fit = handle(getTrafficFit, async ({ tx, actor }) => {
  const map = await roadsOf(tx);
  return { modes: map ? await fitTraffic(tx, map, await loadSpeeds(tx), actor.today) : [] };
});

export const roads: Subject = {
  handlers: [legs, streets, ownStreets, traffic, changeTraffic, fit],
};
