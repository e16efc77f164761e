import { addDays, instantIn } from "@shelftrail/domain/rules/dates";
import { midnightSweep } from "../../server/visits/sweep";
import { jpeg } from "../support/pictures";
import { audit, logAnswerWrites } from "./audit";
import { chanceOf } from "./chance";
import { meddlingOffice, STEPS } from "./office";
import { unluckyPhone } from "./phone";
import { promoterWith } from "./promoter";

/** One stop is worked at each. They are further apart than an access token lasts. */
const HOURS = ["08:00", "11:00", "14:00", "17:00"];

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, i) => make(i)));

/**
 * Drives the real outbox against the real server for `promoters` × `days` promoter-days.
 * Returns what the audit found, and in `events` how often each fault and edit happened.
 */
export async function simulate(server, { seed, promoters: count, days }) {
  const events = {};
  const tally = (name) => void (events[name] = (events[name] ?? 0) + 1);
  const agency = await server.agency();
  const dates = await times(days, (i) => addDays(agency.today(), i + 1));
  const stores = await times(HOURS.length * 3, () => agency.store());
  const templates = await times(2, (i) =>
    agency.template({ name: `Audit ${i + 1}`, steps: STEPS }),
  );
  const picture = await jpeg({ width: 48, height: 36 });
  const luck = chanceOf(seed, "office");
  const office = meddlingOffice(agency, stores, templates, luck, tally);
  await times(3, office.editProducts);
  await logAnswerWrites(server);

  const team = await times(count, async (i) => {
    const user = await agency.user("promoter");
    const stops = { stores: stores.slice(0, HOURS.length), templates: [templates[i % 2]] };
    const routes = [];
    for (const date of dates) routes.push(await agency.route(user, { ...stops, date }));
    const phone = await unluckyPhone(server, user, chanceOf(seed, "phone", i), tally);
    return { routes, ...promoterWith(phone, picture, chanceOf(seed, "promoter", i), tally) };
  });

  async function midnight(date) {
    server.clock.set(instantIn(agency.timezone, date, "00:01"));
    await server.runJob(midnightSweep);
  }

  for (const [day, date] of dates.entries()) {
    await midnight(date);
    for (const hour of HOURS) {
      server.clock.set(instantIn(agency.timezone, date, hour));
      await Promise.all([
        ...team.map((promoter) => promoter.workOneStop(date, hour === HOURS.at(-1))),
        ...team.map(({ routes }) => luck.happens(0.25) && office.editRoute(routes[day])),
        luck.happens(0.4) && office.editTemplate(),
        luck.happens(0.6) && office.editProducts(),
      ]);
    }
  }
  await midnight(addDays(dates.at(-1), 1));
  await Promise.all(team.map(({ phone }) => phone.comeHome()));

  const { flipped = 0, ...happened } = events;
  return { ...(await audit(server, agency, team)), flipped, events: happened };
}
