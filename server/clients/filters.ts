import { addDays } from "@shelftrail/domain/rules/dates";
import { monthOf, weekOf } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { html } from "../notices/html";
import { BRANCH } from "../reports/fragments";
import { visitsMatching } from "../reports/matching";
import { joined, type View } from "./view";

/** With more, the choice of a store waits for that of a chain. */
const MOST_STORES_OFFERED = 500;

/** The brand's own stores: those that it has a line for, and those visited for it in these days. */
export function storesOf(tx: Tx, { brandId, edition }: View) {
  const anywhere = {
    ...edition.selection,
    chain: undefined,
    storeId: undefined,
    storeIds: undefined,
  };
  const visited = visitsMatching(tx, anywhere).select("v.storeId");
  return tx.db
    .selectFrom("stores as s")
    .select(["id", "name", "chain", BRANCH.as("branch")])
    .where(
      sql<boolean>`id = any (array(select store_id from contracts where brand_id = ${brandId} union ${visited}))`,
    )
    .orderBy(sql`sort_name, address`)
    .execute();
}

export type ClientStore = Awaited<ReturnType<typeof storesOf>>[number];

const choice = (label: string, name: string, chosen: string | undefined, options: string[][]) =>
  html`<label>
    ${label}
    <select name="${name}">
      ${options.map(([value, text]) => html`<option value="${value}" ${value === chosen && "selected"}>${text}</option>`)}
    </select>
  </label>`;

export function filters(view: View, stores: ClientStore[]) {
  const { words, filter, today, linkTo } = view;
  const chains = [...new Set(stores.flatMap(({ chain }) => chain ?? []))].sort(
    new Intl.Collator().compare,
  );
  const chosen = stores.find(({ id }) => id === filter.storeId);
  const inChain = stores.filter(
    (store) => !filter.chain || store.chain === filter.chain || store === chosen,
  );
  const offered = inChain.filter(
    (store) => filter.chain || inChain.length <= MOST_STORES_OFFERED || store === chosen,
  );
  const presets = [
    [words.thisWeek, weekOf(today)],
    [words.lastWeek, weekOf(addDays(today, -7))],
    [words.thisMonth, monthOf(today)],
    [words.lastMonth, monthOf(addDays(monthOf(today).from, -1))],
  ] as const;

  return html`<details>
    <summary>
      <span>
        <b>${view.period}</b>
        <small>${joined(filter.chain, chosen?.name, chosen?.branch) || words.allStores}</small>
      </span>
      <b>${words.change}</b>
    </summary>
    <div class="presets">
      ${presets.map(([name, range]) => html`<a class="button" href="${linkTo(range)}">${name}</a>`)}
    </div>
    <form>
      <input type="hidden" name="tab" value="${view.tab}" />
      <input type="hidden" name="language" value="${view.language}" />
      <label>${words.from}<input type="date" name="from" value="${filter.from}" /></label>
      <label>${words.to}<input type="date" name="to" value="${filter.to}" /></label>
      ${
        chains.length > 0 &&
        choice(words.chain, "chain", filter.chain, [
          ["", words.allChains],
          ...chains.map((chain) => [chain, chain]),
        ])
      }
      ${
        offered.length > 0 &&
        choice(words.store, "storeId", filter.storeId, [
          ["", words.allStores],
          ...offered.map(({ id, name, branch }) => [id, joined(name, branch)]),
        ])
      }
      <button class="button filled">${words.show}</button>
    </form>
  </details>`;
}
