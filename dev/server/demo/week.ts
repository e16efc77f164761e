import { createContract } from "@shelftrail/domain/api/contracts";
import { createSchedule, generateDrafts } from "@shelftrail/domain/api/schedules";
import { listStores } from "@shelftrail/domain/api/stores";
import { listTemplates } from "@shelftrail/domain/api/templates";
import { LIMITS } from "@shelftrail/domain/limits";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { BISCUITS, CHAINS, COFFEE, DEMO_STORES, JUICE } from "./catalogue";
import type { Player } from "./stage";
import { territoryOf } from "./territory";

const ALTERNATE_DAYS = [
  [1, 3, 5],
  [2, 4, 6],
];

/** The work at a territory's nth store. Half of them are visited daily, which makes six stops a day. */
function workAt(place: number) {
  const [days, otherDays] = place % 2 ? ALTERNATE_DAYS : ALTERNATE_DAYS.toReversed();
  const daily = place % 4 < 2;
  return [
    { brand: COFFEE, days, plannedMin: 35, priceCents: 3500 },
    { brand: JUICE, days: daily ? otherDays : days.slice(0, 1), plannedMin: 25, priceCents: 2800 },
    { brand: null, days: daily ? [] : days.slice(2), plannedMin: 10, priceCents: null },
  ].filter((work) => work.days.length > 0);
}

/** The agency's usual week, as far as its stores and templates still exist. */
export async function loadWeek(admin: Player) {
  const query = { limit: LIMITS.pageSize };
  const { items: templates } = await admin.call(listTemplates, { query });
  const stores = (await admin.call(listStores, { query })).items.filter((store) =>
    DEMO_STORES.some(({ code }) => code === store.code),
  );
  const templateOf = (brand: string | null) => templates.find((each) => each.brand === brand)?.id;
  const tasksOf = (email: string) =>
    territoryOf(email, stores).flatMap(({ id: storeId }, place) =>
      workAt(place).flatMap(({ brand, ...work }) => {
        const templateId = templateOf(brand);
        return templateId ? { ...work, storeId, templateId } : [];
      }),
    );

  function stopsOf({ email }: Player, weekday: number) {
    const due = tasksOf(email).filter(({ days }) => days.includes(weekday));
    return [...groupBy(due, (task) => task.storeId)].map(([storeId, tasks]) => ({
      storeId,
      templateIds: tasks.map((task) => task.templateId),
      plannedMin: sumOf(tasks, (task) => task.plannedMin),
    }));
  }

  return {
    stopsOf,

    /** Signs what these promoters' usual week delivers. */
    async sign(promoters: Player[], startsOn: string) {
      for (const { days, ...line } of promoters.flatMap(({ email }) => tasksOf(email)))
        await admin.call(createContract, {
          body: { ...line, times: days.length, per: "week", startsOn },
        });
    },

    /** Nobody visits for this one yet, which leaves a gap to plan. */
    async signNewClient(startsOn: string) {
      const terms = { times: 1, per: "week", plannedMin: 20, priceCents: 2500 } as const;
      for (const { id: storeId } of stores.filter(({ chain }) => chain === CHAINS[0]))
        await admin.call(createContract, {
          body: { ...terms, storeId, templateId: templateOf(BISCUITS)!, startsOn },
        });
    },

    async repeat(promoters: Player[], startsOn: string, draftsTo: string) {
      for (const promoter of promoters)
        for (const weekday of ALTERNATE_DAYS.flat()) {
          const stops = stopsOf(promoter, weekday);
          await admin.call(createSchedule, {
            body: { promoterId: promoter.id, weekday, everyWeeks: 1, startsOn, stops },
          });
        }
      await admin.call(generateDrafts, { body: { from: startsOn, to: draftsTo } });
    },
  };
}

export type Week = Awaited<ReturnType<typeof loadWeek>>;
