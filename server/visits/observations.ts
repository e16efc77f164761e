import type { Observation } from "@shelftrail/domain/api/observations";
import type { Change } from "@shelftrail/domain/api/sync";
import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { observationKey } from "@shelftrail/domain/rules/observations";
import { isLeaving, type HeldRecords } from "@shelftrail/domain/rules/syncBatch";
import type { CitedProduct, SteadyList } from "@shelftrail/domain/rules/syncShown";
import { idList, statement, type Tx } from "../db/transaction";

/** The `ObservedValue` of row `o`. */
export const OBSERVED_VALUE = `json_strip_nulls(json_build_object('present', o.present,
  'priceCents', o.price_cents, 'expiresOn', o.expires_on, 'facings', o.facings, 'stock', o.stock))`;

/** The observations of visit `v`. */
export const OBSERVATIONS = `to_json(array(
  select json_build_object(
    'templateId', o.template_id, 'stepId', o.step_id, 'productId', o.product_id, 'value', ${OBSERVED_VALUE})
  from observations o where o.visit_id = v.id order by o.template_id, o.step_id, o.product_id))`;

const selectProducts = statement<CitedProduct>(`
  select id, brand_id as "brandId", version > 1 as edited from products where id = any (${idList("$1")})`);

export async function productsCited(tx: Tx, changes: readonly Change[]) {
  const ids = changes.flatMap((change) => (change.type === "product" ? change.productId : []));
  return ids.length > 0 ? tx.run(selectProducts, [ids]) : [];
}

interface Audit {
  id: string;
  observations: Observation[];
  steadyLists: SteadyList[];
}

const selectAudits = statement<Audit>(`
  select v.id, ${OBSERVATIONS} as observations, to_json(array(
    select json_build_object('brandId', p.brand_id, 'products', count(*))
    from (
      select * from products where brand_id = any (${idList("$2")})
      union all select * from products where brand_id is null) p
    where not p.deleted and p.listed_at <= v.published_at and (p.chains = '{}'
      or (select chain_key from stores where id = v.store_id) in (select chain_key(unnest(p.chains))))
    group by p.brand_id)) as "steadyLists"
  from visits v where v.id = any (${idList("$1")})`);

/** A visit may have thousands of observations, so they are read only to judge its end. */
export async function withAudits<Records extends HeldRecords>(
  tx: Tx,
  held: Records,
  changes: readonly Change[],
): Promise<Records> {
  const audited = held.templates.filter(({ steps }) =>
    steps.some(({ type }) => type === "products"),
  );
  const ending = changes.flatMap((change) =>
    isLeaving(change.type) && "visitId" in change ? change.visitId : [],
  );
  if (audited.length === 0 || ending.length === 0) return held;

  const audits = await tx.run(selectAudits, [ending, audited.map(({ brandId }) => brandId)]);
  const visits = held.visits.map((entry) => {
    const audit = audits.find(({ id }) => id === entry.visit.id);
    if (!audit) return entry;
    const { observations, steadyLists } = audit;
    return { ...entry, steadyLists, visit: { ...entry.visit, observations } };
  });
  return { ...held, visits };
}

// Ahead of the upsert, whose triggers would lock the stores of corrections first, and those of new rows afterwards.
const lockShelves = statement("select lock_shelves(current_company(), $1)");

const upsertObservations = statement(`
  insert into observations (visit_id, store_id, date, template_id, template_version, step_id, product_id,
    answered_at, client_id, present, price_cents, expires_on, facings, stock)
  select * from json_to_recordset($1) as seen ("visitId" uuid, "storeId" uuid, date date, "templateId" uuid,
    "templateVersion" int, "stepId" text, "productId" uuid, "answeredAt" timestamptz, "clientId" uuid,
    present boolean, "priceCents" int, "expiresOn" date, facings int, stock int)
  on conflict (visit_id, template_id, step_id, product_id) do update set
    template_version = excluded.template_version, answered_at = excluded.answered_at,
    client_id = excluded.client_id, present = excluded.present, price_cents = excluded.price_cents,
    expires_on = excluded.expires_on, facings = excluded.facings, stock = excluded.stock`);

/** Writes, as these visits now have them, the observations that the applied changes made. */
export async function storeObservations(
  tx: Tx,
  visits: readonly AnsweredVisit[],
  applied: readonly Change[],
) {
  const lastChange = new Map<string, Change>();
  for (const change of applied)
    if (change.type === "product") lastChange.set(change.visitId + observationKey(change), change);
  if (lastChange.size === 0) return;

  const rows = visits.flatMap(({ id, storeId, date, observations = [] }) =>
    observations.flatMap((seen) => {
      const change = lastChange.get(id + observationKey(seen));
      return change ? { ...change, storeId, date, ...seen.value } : [];
    }),
  );
  await Promise.all([
    tx.run(lockShelves, [[...new Set(rows.map((row) => row.storeId))]]),
    tx.run(upsertObservations, [JSON.stringify(rows)]),
  ]);
}
