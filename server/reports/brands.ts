import { isSameBrand } from "@shelftrail/domain/rules/templateEdits";
import { sql, type RawBuilder } from "kysely";
import { statement, type Tx } from "../db/transaction";

/** The versions and days in which a template served one brand. Most templates have a single term. */
export interface BrandTerm {
  templateId: string;
  /** In a term that has ended, the brand's: the template's own may by now name its next client. */
  templateName: string;
  brand: string | null;
  firstVersion: number;
  lastVersion: number;
  from: string;
  to: string;
}

const selectTerms = statement<BrandTerm>(`
  select t.id as "templateId", coalesce(former_brand, t.name) as "templateName",
    coalesce(former_brand, t.brand) as brand,
    min(tv.version) as "firstVersion", max(tv.version) as "lastVersion",
    lag(former_until, 1, '1900-01-01') over (partition by t.id order by min(tv.version)) as "from",
    coalesce(former_until, '3000-01-01') as "to"
  from templates t join (
    select template_id, version, former_brand, former_until,
      version - rank() over (partition by template_id, former_brand order by version) as run
    from template_versions) tv on tv.template_id = t.id
  group by t.id, t.name, t.brand, former_brand, former_until, run
  order by t.name, "firstVersion"`);

/** The terms of one brand, or all of them. */
export async function loadTerms(tx: Tx, brand?: string) {
  const terms = await tx.run(selectTerms);
  return brand ? terms.filter((term) => isSameBrand(term.brand ?? "", brand)) : terms;
}

export const termOfVersion = (terms: readonly BrandTerm[], templateId: string, version: number) =>
  terms.findLast((term) => term.templateId === templateId && term.firstVersion <= version);

const anyOf = (conditions: RawBuilder<unknown>[]) =>
  sql<boolean>`(${sql.join([sql`false`, ...conditions], sql` or `)})`;

/** Whether answer `a` was given in one of these terms. */
export const answerIn = (terms: readonly BrandTerm[]) =>
  anyOf(
    terms.map(
      ({ templateId, firstVersion, lastVersion }) =>
        sql`a.template_id = ${templateId} and a.template_version between ${firstVersion} and ${lastVersion}`,
    ),
  );

/** Whether visit `v` was planned or answered in one of these terms. */
export function visitIn(terms: readonly BrandTerm[]) {
  const ids = terms.map(({ templateId }) => templateId);
  const planned = terms.map(
    ({ templateId, from, to }) =>
      sql`${templateId} = any (v.template_ids) and v.date between ${from} and ${to}`,
  );
  const answered = sql`exists (select from answers a where a.visit_id = v.id and ${answerIn(terms)} offset 0)`;
  return sql<boolean>`(v.template_ids && ${ids} or v.edited_template_ids && ${ids})
    and ${anyOf([...planned, answered])}`;
}
