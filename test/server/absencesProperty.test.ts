import { listAbsences } from "@shelftrail/domain/api/absences";
import { listVisitsToPlace } from "@shelftrail/domain/api/placements";
import { listRoutes } from "@shelftrail/domain/api/routes";
import { createSchedule, generateDrafts } from "@shelftrail/domain/api/schedules";
import { addDays } from "@shelftrail/domain/rules/dates";
import { holdsDay } from "@shelftrail/domain/rules/repeating";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { planningOffice } from "../support/planning";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);

/** Monday and Tuesday of three weeks that lie beyond the reach of the recurring job. */
const DATES = [0, 1, 7, 8, 14, 15].map((days) => addDays("2026-05-04", days));
const TEAM = 4;
const SHARED_STORES = 5;

const person = fc.nat(TEAM - 1);
const absence = { cover: fc.option(person), first: fc.nat(DATES.length - 1), more: fc.nat(3) };
const which = fc.nat();
const step = (kind, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step("record", { who: person, ...absence }, 4),
    step("change", { which, ...absence }, 2),
    step("callOff", { which }),
    step("place", { which, who: person }, 2),
    step("publish", { week: fc.nat(2) }),
    step("copy", { week: fc.integer({ min: 1, max: 2 }) }, 2),
    step("repeat", { week: fc.nat(1) }),
  ),
  { minLength: 8, maxLength: 14 },
);
const usualStores = fc.array(
  fc.uniqueArray(fc.nat(SHARED_STORES - 1), { minLength: 1, maxLength: 3 }),
  {
    minLength: TEAM * 2,
    maxLength: TEAM * 2,
  },
);

/** A first week in which everybody has a template of their own, at stores that they share. */
async function plannedTeam(storesByDay) {
  const { agency, supervisor, ana, bruno, stores, draft } = await planningOffice(
    server,
    SHARED_STORES + 1,
  );
  const team = [ana, bruno, await agency.user("promoter"), await agency.user("promoter")];
  const templates = await Promise.all(
    team.map((_, who) => agency.template({ name: `Tasks ${who}` })),
  );
  const stopAt = (store, who) => ({
    storeId: stores[store].id,
    templateIds: [templates[who].id],
    plannedMin: 20 + 10 * who + store,
  });
  const weekly = (who, day) => storesByDay[who * 2 + (day % 2)].map((store) => stopAt(store, who));
  const fortnightly = [stopAt(SHARED_STORES, 0)];

  // The first promoter's Mondays repeat already, with one more store every other week.
  const mondays = { promoterId: ana.id, weekday: 1, startsOn: DATES[0] };
  await supervisor.call(createSchedule, {
    body: { ...mondays, everyWeeks: 1, stops: weekly(0, 0) },
  });
  await supervisor.call(createSchedule, {
    body: { ...mondays, everyWeeks: 2, stops: fortnightly },
  });
  await supervisor.call(generateDrafts, { body: { from: DATES[0], to: DATES[0] } });
  for (const [who, promoter] of team.entries())
    for (const day of who === 0 ? [1] : [0, 1])
      await draft(promoter, [], { date: DATES[day], stops: weekly(who, day) });

  const usual = (who, day) => [
    ...weekly(who, day),
    ...(who === 0 && day % 4 === 0 ? fortnightly : []),
  ];
  return { supervisor, team, usual };
}

const tasksIn = (stops) =>
  stops.flatMap(({ storeId, templateIds }) => templateIds.map((id) => `${storeId} ${id}`)).sort();
const minutesIn = (stops) => stops.reduce((sum, { plannedMin }) => sum + plannedMin, 0);

test(
  "through absences, covers, call-offs, copies and repeats, no store's visit is lost or doubled",
  () =>
    fc.assert(
      fc.asyncProperty(usualStores, steps, async (storesByDay, story) => {
        const { supervisor, team, usual } = await plannedTeam(storesByDay);
        const list = async (endpoint) => (await supervisor.call(endpoint)).items;
        const anyOf = async (endpoint, index) =>
          (await list(endpoint)).find((_, i, all) => i === index % all.length);
        async function send(method, path, body = undefined) {
          const reply = await supervisor.send(method, path, body);
          if (reply.status >= 300)
            expect(["already_absent", "covers_self", "promoter_absent"]).toContain(reply.body.code);
        }
        const fieldsOf = ({ cover, first, more }) => ({
          coverId: team[cover]?.id ?? null,
          from: DATES[first],
          to: DATES[first + more] ?? DATES.at(-1),
        });

        const plannedWeeks = new Set([0]);
        const actions = {
          record: (step) =>
            send("POST", "/absences", { promoterId: team[step.who].id, ...fieldsOf(step) }),
          async change(step) {
            const one = await anyOf(listAbsences, step.which);
            if (one) await send("PATCH", `/absences/${one.id}`, fieldsOf(step));
          },
          async callOff(step) {
            const one = await anyOf(listAbsences, step.which);
            if (one) await send("DELETE", `/absences/${one.id}`);
          },
          async place(step) {
            const visit = await anyOf(listVisitsToPlace, step.which);
            if (visit)
              await send("POST", "/placements", {
                visits: [{ visitId: visit.id, date: visit.date, promoterId: team[step.who].id }],
              });
          },
          publish: ({ week }) => send("POST", "/week/publish", { from: DATES[week * 2] }),
          async copy({ week }) {
            await send("POST", "/week/copy", { from: DATES[week * 2] });
            if (plannedWeeks.has(week - 1)) plannedWeeks.add(week);
          },
          async repeat({ week }) {
            await send("POST", "/week/repeat", { from: DATES[week * 2] });
            if (!plannedWeeks.has(week)) return;
            await send("POST", "/schedules/generate", { from: DATES[week * 2], to: DATES.at(-1) });
            plannedWeeks.add(1).add(2);
          },
        };

        for (const step of story) {
          await actions[step.kind](step);
          const [routes, absences] = await Promise.all([list(listRoutes), list(listAbsences)]);
          for (const [day, date] of DATES.entries()) {
            const wanted = plannedWeeks.has(day >> 1)
              ? team.flatMap((_, who) => usual(who, day))
              : [];
            const planned = routes.flatMap((route) => (route.date === date ? route.visits : []));
            expect([date, tasksIn(planned), minutesIn(planned)]).toEqual([
              date,
              tasksIn(wanted),
              minutesIn(wanted),
            ]);
          }
          const sentToTheAbsent = routes.filter(({ promoterId, date, status }) =>
            absences.some(
              (days) =>
                status !== "draft" && days.promoterId === promoterId && holdsDay(days, date),
            ),
          );
          expect(sentToTheAbsent).toEqual([]);
          expect(
            routes.flatMap(({ visits }) => visits).filter(({ replacedBy }) => replacedBy),
          ).toEqual([]);
        }

        for (const { id } of await list(listAbsences)) await send("DELETE", `/absences/${id}`);
        const routes = await list(listRoutes);
        expect(routes).toHaveLength(plannedWeeks.size * 2 * TEAM);
        for (const { promoterId, date, visits } of routes) {
          const own = usual(
            team.findIndex(({ id }) => id === promoterId),
            DATES.indexOf(date),
          );
          expect([tasksIn(visits), minutesIn(visits)]).toEqual([tasksIn(own), minutesIn(own)]);
        }
      }),
      { numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true },
    ),
  600_000,
);
