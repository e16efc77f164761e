import { evidence, type Exception } from "@shelftrail/domain/api/exceptions";
import type { Language } from "@shelftrail/domain/language";
import { sql, type InferResult } from "kysely";
import type { Tx } from "../db/transaction";
import { SECOND_RECORD } from "../visits/refusals";
import { fieldsOf } from "../visits/visitJson";
import { readRefusedChange, SHOWN_BODY } from "./refusedChange";

type AboutVisit = Pick<
  Exception,
  "storeName" | "storeAddress" | "checkInDistM" | "skipReason" | "evidence"
>;

const NO_VISIT: AboutVisit = {
  storeName: null,
  storeAddress: null,
  checkInDistM: null,
  skipReason: null,
  evidence: null,
};

export const IS_SECOND_RECORD = sql<boolean>`((e.change_key = ${SECOND_RECORD}::text || e.visit_id) is true)`;

/** Exceptions as `e`, newest first. Subqueries, unlike joins, run only for the rows of a page. */
export const exceptionRows = ({ db, companyId }: Tx) =>
  db
    .selectFrom("exceptions as e")
    .select(["e.id", "e.kind", "e.promoterId", "e.visitId", "e.date", "e.raisedAt", "e.refusal"])
    .select(["e.closedAt", "e.closedBy", "e.note"])
    .select([
      SHOWN_BODY.as("changeBody"),
      IS_SECOND_RECORD.as("secondRecord"),
      sql<string>`(select name from users where id = e.promoter_id)`.as("promoterName"),
      sql<string | null>`(select name from users where id = e.closed_by)`.as("closedByName"),
      sql<AboutVisit | null>`(
        select json_build_object('storeName', s.name, 'storeAddress', s.address,
          'checkInDistM', check_in_dist_m, 'skipReason', skip_reason,
          'evidence', (select to_json(facts) from (select ${sql.raw(fieldsOf(evidence, "v"))}) facts))
        from visits v, lateral (select name, address from stores where id = v.store_id limit 1) s
        where v.id = e.visit_id)`.as("visit"),
    ])
    .where("e.companyId", "=", companyId)
    .orderBy("e.raisedAt", "desc")
    .orderBy("e.id", "desc");

export const describeExceptions = (
  tx: Tx,
  rows: InferResult<ReturnType<typeof exceptionRows>>,
  language: Language,
): Promise<Exception[]> =>
  Promise.all(
    rows.map(async ({ visit, changeBody, refusal, ...row }) => ({
      ...row,
      ...(visit ?? NO_VISIT),
      refused: refusal && (await readRefusedChange(tx, changeBody, refusal[language])),
    })),
  );
