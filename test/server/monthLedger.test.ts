import { listContracts } from "@shelftrail/domain/api/contracts";
import {
  getBrandStatement,
  getPromoterStatement,
  listBrandStatements,
  listPromoterStatements,
  listStatementLines,
  updateRates,
} from "@shelftrail/domain/api/statements";
import { restoreTask, voidTask } from "@shelftrail/domain/api/visitsReview";
import { addDays } from "@shelftrail/domain/rules/dates";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { moneyIn } from "@shelftrail/domain/rules/money";
import { periodsTouching } from "@shelftrail/domain/rules/periods";
import { sumOf } from "@shelftrail/domain/rules/sum";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { billingOffice, rowsOf } from "../support/month";
import { pdfPages } from "../support/monthPdf";
import { startTestServer } from "../support/testServer";

const TODAY = "2026-04-14";
const MONTHS = ["2026-01", "2026-02", "2026-03", "2026-04"];
const RATES = { visitCents: 1750, kmCents: 85 };

const server = await startTestServer({ now: `${TODAY}T23:00:00Z` });
afterAll(server.stop);

const upTo = (most) => fc.nat(most - 1);
/** Close to the turn of a month, where periods straddle two. */
const day = fc
  .tuple(fc.constantFrom("2026-02-01", "2026-03-01", "2026-04-01"), fc.integer({ min: -5, max: 3 }))
  .map((near) => addDays(...near));
const price = fc.integer({ min: 1, max: 9999 });
const terms = fc.record({
  times: fc.integer({ min: 1, max: 2 }),
  per: fc.constantFrom("week", "fortnight", "month"),
  startsOn: fc.constantFrom("2026-01-01", "2026-01-05", "2026-01-28"),
  priceCents: price,
});
const step = (weight, ...parts) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(parts[0]), ...parts.slice(1)),
});
const steps = fc.array(
  fc.oneof(
    step(8, "work", day, upTo(2), upTo(2), fc.subarray([0, 1], { minLength: 1 })),
    step(4, "decide", fc.nat()),
    step(1, "reprice", fc.nat(), price, fc.option(day, { nil: undefined })),
    step(1, "end", fc.nat(), day),
    step(2, "close", upTo(3)),
  ),
  { minLength: 25, maxLength: 40 },
);

/** What all months must add up to, worked out afresh from the tasks and the lines as they ended up. */
function owed(tasks, lines) {
  const inOrder = tasks
    .filter(({ voided }) => !voided)
    .sort(
      (a, b) =>
        a.visit.date.localeCompare(b.visit.date) ||
        a.visit.seq - b.visit.seq ||
        (a.visit.id < b.visit.id ? -1 : 1),
    );
  const prices = {};
  let short = 0;
  for (const line of lines) {
    for (const { covered, due, to } of periodsTouching(line, { from: "2026-01-01", to: TODAY })) {
      const billed = inOrder
        .filter(
          ({ visit, template }) =>
            template.id === line.templateId && visit.storeId === line.storeId,
        )
        .filter(({ visit }) => visit.date >= covered.from && visit.date <= covered.to)
        .slice(0, line.times);
      for (const { visit, template } of billed)
        prices[visit.id + template.id] = [1, line.priceCents];
      if (to < TODAY && due > 0) short += due - billed.length;
    }
  }
  return { prices, short, extra: inOrder.length - Object.keys(prices).length };
}

function earned(tasks, stores) {
  const visits = [...new Set(tasks.map(({ visit }) => visit))];
  const paid = new Set(tasks.flatMap(({ visit, voided }) => (voided ? [] : visit)));
  const pinOf = ({ storeId }) => stores.find(({ id }) => id === storeId);
  const forKm = sumOf([...groupBy(visits, ({ date }) => date).values()], (stops) => {
    const metres = sumOf(stops.slice(1), (stop, leg) =>
      metresBetween(pinOf(stops[leg]), pinOf(stop)),
    );
    return Math.round((Math.round(metres / 10) * RATES.kmCents) / 100);
  });
  return paid.size * RATES.visitCents + forKm;
}

async function play(lineTerms, plan) {
  const office = await billingOffice(server);
  const { agency, admin } = office;
  const promoters = [await agency.user("promoter"), await agency.user("promoter")];
  const stores = [await agency.store(), await agency.store({ lat: -23.5 })];
  const templates = [await office.brand("Aurora"), await office.brand("Boreal")];
  for (const [index, own] of lineTerms.entries())
    await office.sell(templates[index % 2], stores[index >> 1], own);
  await admin.call(updateRates, { params: agency, body: RATES });

  const lines = async () => (await admin.call(listContracts)).items;
  const figuresOf = (month) =>
    Promise.all([
      ...[listBrandStatements, listPromoterStatements].map((list) =>
        admin.call(list, { query: { month } }),
      ),
      ...promoters.map((own) => own.call(getPromoterStatement, { params: own, query: { month } })),
    ]);
  async function changeLine(pick, body) {
    const all = await lines();
    const { status } = await admin.send("PATCH", `/contracts/${all[pick % all.length].id}`, body);
    expect([200, 409, 422]).toContain(status);
  }

  const tasks = [];
  const whenClosed = new Map();
  const act = {
    async work(date, who, where, which) {
      const carried = which.map((index) => templates[index]);
      const visit = await office.worked(promoters[who], date, stores[where], carried);
      tasks.push(...carried.map((template) => ({ visit, template, voided: false })));
    },
    async decide(pick) {
      const task = tasks[pick % tasks.length];
      if (!task) return;
      await office.decide(task.voided ? restoreTask : voidTask, task.visit, task.template);
      task.voided = !task.voided;
    },
    reprice: (pick, priceCents, from) => changeLine(pick, { priceCents, from }),
    end: (pick, endsOn) => changeLine(pick, { endsOn }),
    async close(index) {
      const month = MONTHS[index];
      const [before] = await figuresOf(month);
      await office.close(month);
      if (!whenClosed.has(month)) whenClosed.set(month, await figuresOf(month));
      expect(whenClosed.get(month)[0].items).toEqual(before.items);
    },
  };
  for (const [name, ...given] of plan) await act[name](...given);
  return { admin, promoters, stores, tasks, lines: await lines(), whenClosed, figuresOf };
}

const centsIn = (rows) => sumOf(rows, (row) => Math.round(100 * row["Amount (USD)"]));

test("over all months each task is billed and paid once, no closed month changes, and every form agrees", async () => {
  const property = fc.asyncProperty(
    fc.array(terms, { minLength: 3, maxLength: 4 }),
    steps,
    async (...given) => {
      const { admin, promoters, stores, tasks, lines, whenClosed, figuresOf } = await play(
        ...given,
      );
      const file = async (name, query) =>
        (await admin.send("GET", `/statements/${name}?${new URLSearchParams(query)}`)).body;
      const said = [];
      const paid = promoters.map(() => 0);

      for (const month of MONTHS) {
        const figures = await figuresOf(month);
        if (whenClosed.has(month)) expect(figures).toEqual(whenClosed.get(month));
        const [brands, team, ...onPhones] = figures;

        for (const total of brands.items) {
          const query = { month, brandId: total.brandId };
          const statement = await admin.call(getBrandStatement, { query });
          expect(statement).toMatchObject(total);
          for (const { storeId, amountCents } of statement.stores) {
            const { items } = await admin.call(listStatementLines, {
              query: { ...query, storeId },
            });
            expect(sumOf(items, (line) => line.count * line.priceCents)).toBe(amountCents);
            said.push(...items);
          }
          expect(centsIn(rowsOf(await file("brand.csv", query)))).toBe(total.amountCents);
          if (total.amountCents === 0) continue;
          const [page] = await pdfPages(await file("brand.pdf", query));
          const amount = moneyIn("USD", "en").format(total.amountCents);
          expect(page).toContain(`Total ${total.billed} ${total.extra} ${total.short} 0 ${amount}`);
        }

        const sheet = rowsOf(await file("promoters.csv", { month }));
        onPhones.forEach(({ promoterId, promoterName, amountCents }, index) => {
          expect(team.items.find((row) => row.promoterId === promoterId)?.amountCents ?? 0).toBe(
            amountCents,
          );
          expect(centsIn(sheet.filter((row) => row.Promoter === promoterName))).toBe(amountCents);
          paid[index] += amountCents;
        });
      }

      const ofKind = (wanted) => said.filter(({ kind }) => kind === wanted);
      const netOf = (own) => [
        sumOf(own, ({ count }) => count),
        sumOf(own, (line) => line.count * line.priceCents),
      ];
      const billed = [...groupBy(ofKind("billed"), (line) => line.visitId + line.templateId)]
        .map(([task, own]) => [task, netOf(own)])
        .filter(([, net]) => net.some(Boolean));
      expect({
        prices: Object.fromEntries(billed),
        short: netOf(ofKind("short"))[0],
        extra: netOf(ofKind("extra"))[0],
      }).toEqual(owed(tasks, lines));
      expect(paid).toEqual(
        promoters.map(({ id }) =>
          earned(
            tasks.filter(({ visit }) => visit.promoterId === id),
            stores,
          ),
        ),
      );
    },
  );
  await fc.assert(property, { numRuns: Number(process.env.RUNS ?? 4), endOnFailure: true });
}, 600_000);
