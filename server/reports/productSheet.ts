import type { ObservedProduct } from "@shelftrail/domain/api/history";
import { sql } from "kysely";
import { asList } from "../db/json";
import type { Tx } from "../db/transaction";
import { versionColumns, voidedColumn } from "./answerSheet";
import { amongVisitColumns } from "./columns";
import type { Edition } from "./edition";
import { answerShown, VOIDED, type Selection } from "./matching";
import { namedVisits } from "./visitRows";

/** What was seen of each product at visit `v`. */
export const productsOfVisit = (selection: Selection) =>
  asList(sql<ObservedProduct & Record<"ean" | "code" | "category", string | null>>`
    select a.template_id as "templateId", a.template_version as "templateVersion", a.step_id as "stepId",
      a.product_id as "productId", p.name, p.ean, p.code, p.category, p.competitor,
      a.present, a.price_cents as "priceCents", a.expires_on as "expiresOn", a.facings, a.stock
    from observations a, lateral (select * from products where id = a.product_id limit 1) p
    where a.visit_id = v.id and ${answerShown(selection)}
      and num_nonnulls(a.present, a.price_cents, a.expires_on, a.facings, a.stock) > 0
    order by array_position(v.template_ids, a.template_id), a.step_id, p.sort_name`);

export async function productRows(tx: Tx, selection: Selection, visitIds: readonly string[]) {
  const visits = await namedVisits(tx, selection, visitIds)
    .select(["v.id", "v.date", "v.flags", VOIDED.as("voided")])
    .select(productsOfVisit(selection).as("seen"))
    .execute();
  return visits.flatMap(({ seen, ...visit }) => seen.map((answer) => ({ answer, ...visit })));
}

type ProductRow = Awaited<ReturnType<typeof productRows>>[number];

export function productColumns(edition: Edition) {
  const { words } = edition;
  const yesOrNo = (value: boolean | null) => (value === null ? null : value ? words.yes : words.no);
  return amongVisitColumns<ProductRow>(
    edition,
    [
      ...versionColumns(edition),
      { title: words.product, width: 40, value: ({ answer }) => answer.name },
      { title: words.barcode, width: 18, value: ({ answer }) => answer.ean },
      { title: words.productCode, value: ({ answer }) => answer.code },
      { title: words.category, width: 20, value: ({ answer }) => answer.category },
      { title: words.competitor, value: ({ answer }) => yesOrNo(answer.competitor) },
      { title: words.onShelf, value: ({ answer }) => yesOrNo(answer.present) },
      { title: words.price, value: ({ answer }) => answer.priceCents && answer.priceCents / 100 },
      { title: words.expiry, kind: "day", value: ({ answer }) => answer.expiresOn },
      { title: words.facings, value: ({ answer }) => answer.facings },
      { title: words.stock, value: ({ answer }) => answer.stock },
    ],
    [voidedColumn(edition)],
  );
}
