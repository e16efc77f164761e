import type { Tally } from "@shelftrail/domain/api/coverage";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { OUTCOME_NAMES } from "@shelftrail/domain/visitWords";
import { sql } from "kysely";
import { coverageTotals, pageOfCoverage } from "../contracts/coverage";
import { talliedLines, type TalliedLine } from "../contracts/tallies";
import type { Tx } from "../db/transaction";
import { shelfShares } from "../findings/figures";
import { html, type Piece } from "../notices/html";
import { visitsMatching } from "../reports/matching";
import { taskRows } from "../reports/taskSheet";
import { totalsOf } from "../reports/totals";
import { NAMED_TASKS } from "../visits/taskRows";
import type { ClientStore } from "./filters";
import { joined, nextPage, notice, table, type View } from "./view";

const LINES_A_PAGE = 100;

const storeLink = ({ linkTo }: View, storeId: string, name: string, below: string | null) =>
  html`<a href="${linkTo({ storeId })}">${name}<small>${below}</small></a>`;

const tileRow = (tiles: string[][]) =>
  html`<ul class="tiles">
    ${tiles.map(([figure, label]) => html`<li><b>${figure}</b><small>${label}</small></li>`)}
  </ul>`;

function tallies({ words, count }: View, title: string, rows: [Piece, Tally][]) {
  return table(
    [title, words.delivered, words.short],
    rows.map(([name, { due, delivered, short }]) => {
      const met = String(Math.min(delivered, due - short));
      return [
        [
          name,
          due > 0 &&
            html`<progress aria-hidden="true" max="${String(due)}" value="${met}"></progress>`,
        ],
        `${count(delivered)}\u00a0/\u00a0${count(due)}`,
        short > 0 ? html`<span class="amiss">${count(short)}</span>` : "–",
      ];
    }),
  );
}

async function contractLines(tx: Tx, view: View, lines: TalliedLine[]) {
  const { filter, asked, words } = view;
  const page = await pageOfCoverage(tx, lines, { cursor: asked.cursor, limit: LINES_A_PAGE });
  // A template's present name may be that of its next client.
  const versions = await tx.db
    .selectFrom("templateVersions")
    .select(["templateId", "name"])
    .where("brandId", "=", view.brandId)
    .orderBy("version")
    .execute();
  const names = new Map(versions.map(({ templateId, name }) => [templateId, name]));
  const rows = page.items.map((line): [Piece, Tally] => {
    const below = joined(
      line.storeAddress || line.storeCode,
      names.size > 1 && names.get(line.templateId),
      line.startsOn > filter.from && `${words.since} ${view.day(line.startsOn)}`,
      line.endsOn && line.endsOn < filter.to && `${words.until} ${view.day(line.endsOn)}`,
    );
    return [storeLink(view, line.storeId, line.storeName, below), line];
  });
  return [tallies(view, words.store, rows), nextPage(view, page.nextCursor)];
}

async function storeVisits(
  tx: Tx,
  { edition: { selection }, words, language, day, shownReason }: View,
) {
  const visits = await visitsMatching(tx, selection)
    .select("v.id")
    .orderBy("v.date", "desc")
    .execute();
  const tasks = await taskRows(
    tx,
    selection,
    visits.map(({ id }) => id),
  );
  const rows = tasks
    .filter(({ task }) => task.outcome !== "pending")
    .map(({ date, promoterName, task }) => [
      html`<b>${day(date)}</b><small>${joined(task.name, promoterName)}</small>`,
      html`<span class="${task.outcome !== "done" && "amiss"}"
          >${OUTCOME_NAMES[language][task.outcome]}</span
        >
        <small>${shownReason(task.reason, language)}</small>`,
    ]);
  return (
    rows.length > 0 && [html`<h2>${words.visits}</h2>`, table([words.date, words.result], rows)]
  );
}

/** What a statement counts: tasks by their own day, in whichever period of the contract that lies. */
async function tasksDone(tx: Tx, { edition, brandId }: View) {
  const { done } = await visitsMatching(tx, edition.selection)
    .select(
      sql<number>`coalesce(sum((select count(*) from ${sql.raw(NAMED_TASKS)} task
        where task.brand_id = ${brandId} and task.outcome = 'done')), 0)::int`.as("done"),
    )
    .executeTakeFirstOrThrow();
  return done;
}

/** Against the contract, or for a brand that has none, as visits done. */
export async function delivery(tx: Tx, view: View, stores: ClientStore[]): Promise<Piece> {
  const { filter, words, count, edition } = view;
  const lines = await talliedLines(tx, filter, view.today);
  const contracted = lines.length > 0;
  const [coverage, shares, visits] = await Promise.all([
    coverageTotals(tx, lines),
    shelfShares(tx, filter),
    contracted
      ? []
      : totalsOf(tx, edition.selection).select("storeId").groupBy("storeId").execute(),
  ]);
  const doneAt = new Map(
    visits.flatMap(({ storeId, done }) => (done > 0 ? [[storeId, done]] : [])),
  );
  if (!contracted && visits.length === 0) return notice(words.nothingDelivered);

  const looked = sumOf(shares, (share) => share.looked);
  const tiles = contracted
    ? [[count(await tasksDone(tx, view)), words.tasksDone]]
    : [
        [count(sumOf(visits, ({ done }) => done)), words.visitsDone],
        [count(doneAt.size), words.storesVisited],
      ];
  if (looked > 0)
    tiles.push([
      `${Math.floor((100 * sumOf(shares, (share) => share.present)) / looked)}%`,
      words.onShelf,
    ]);

  const visited = () =>
    table(
      [words.store, words.visitsDone],
      stores
        .filter(({ id }) => doneAt.has(id))
        .map(({ id, name, branch }) => [
          storeLink(view, id, name, branch),
          count(doneAt.get(id) ?? 0),
        ]),
    );
  const chains = coverage.chains.map(({ chain, ...tally }): [Piece, Tally] => [
    chain ? html`<a href="${view.linkTo({ chain })}">${chain}</a>` : words.noChain,
    tally,
  ]);

  return [
    tileRow(tiles),
    contracted && [
      html`<h2>${words.againstContract}</h2>`,
      tileRow(
        (["due", "delivered", "short"] as const).map((name) => [
          count(coverage[name]),
          words[name],
        ]),
      ),
      html`<small>${words.periodsNote}</small>`,
    ],
    chains.length > 1 &&
      !view.asked.cursor && [html`<h2>${words.byChain}</h2>`, tallies(view, words.chain, chains)],
    !filter.storeId && html`<h2>${words.byStore}</h2>`,
    contracted ? await contractLines(tx, view, lines) : visited(),
    filter.storeId && (await storeVisits(tx, view)),
  ];
}
