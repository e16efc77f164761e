import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { getToday } from "@shelftrail/domain/api/today";
import { addDays, instantIn, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { readVisit } from "../../server/visits/locks";
import { midnightSweep } from "../../server/visits/sweep";
import { phoneOn } from "./changes";
import { jpeg } from "./pictures";
import { TEST_NOW } from "./testServer";

export const outcomesOf = ({ results }) =>
  results.map((result) => result.error?.code ?? result.status);

/** A promoter with two stops today, each with a task of two brands, and the changes that a phone would make. */
export async function recordDay(server, { steps = undefined } = {}) {
  server.clock.set(TEST_NOW);
  const agency = await server.agency();
  const promoter = await agency.user("promoter", { name: "Ana" });
  const coffee = await agency.template({ name: "Coffee shelf", brand: "Serra", steps });
  const soap = await agency.template({ name: "Soap shelf", brand: "Brisa" });
  const route = await agency.route(promoter, { stores: 2, templates: [coffee, soap] });
  const phone = phoneOn(server.clock);
  const date = agency.today();

  const day = {
    ...phone,
    agency,
    admin: agency.admin,
    promoter,
    coffee,
    soap,
    route,
    date,
    first: route.visits[0],
    second: route.visits[1],
    send: (...changes) => phone.send(promoter, ...changes.flat()),
    today: () => promoter.call(getToday),
    stored: ({ id }) => agency.inCompany((tx) => readVisit(tx, id)),
    pass: (minutes) => server.clock.advance(minutes * MINUTE_MS),

    complete: (visit, ...templates) =>
      templates.flatMap((template) => [
        phone.answer(visit, template, "tidy", true),
        phone.answer(visit, template, "price", 4.99),
      ]),

    /** Twenty minutes pass in it. */
    wholeVisit(visit, { checkIn = {}, checkOut = {}, more = [] } = {}) {
      const begun = [phone.checkIn(visit, checkIn), ...day.complete(visit, coffee, soap), ...more];
      day.pass(20);
      return [...begun, phone.checkOut(visit, checkOut)];
    },

    async upload(fields = {}, id = randomUUID()) {
      await promoter.upload(uploadMedia, await jpeg(), { id, ...fields });
      return id;
    },

    async nextDayAt(time) {
      server.clock.set(instantIn(agency.timezone, addDays(date, 1), time));
      await server.runJob(midnightSweep);
    },

    async openExceptions() {
      const open =
        "select kind from exceptions where company_id = $1 and closed_at is null order by 1";
      return (await server.sql(open, [agency.id])).map(({ kind }) => kind);
    },
  };
  return day;
}
