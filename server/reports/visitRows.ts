import { visit as visitFields, type TaskedVisit } from "@shelftrail/domain/api/visits";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { TASKS_JSON } from "../visits/taskRows";
import { fieldsOf } from "../visits/visitJson";
import type { ChosenBrand } from "./brands";
import { BRANCH } from "./fragments";
import { promoterIn, statusIn, type Selection } from "./matching";
import { photoCounts } from "./photoSql";

/** The visits with these ids as `v`, in the order given. */
export const visitsInOrder = ({ db }: Tx, ids: readonly string[]) =>
  db
    .selectFrom(
      sql<{ id: string; place: number }>`unnest(${ids}::uuid[]) with ordinality`.as<"wanted">(
        sql`wanted (id, place)`,
      ),
    )
    // The limit keeps this one look-up an id, whatever the planner believes about the company's size.
    .crossJoinLateral((eb) =>
      eb.selectFrom("visits").selectAll().whereRef("visits.id", "=", "wanted.id").limit(1).as("v"),
    )
    .orderBy("wanted.place");

/** Those visits with the names of their stores and promoters. */
export const namedVisits = (tx: Tx, selection: Selection, ids: readonly string[]) =>
  visitsInOrder(tx, ids)
    .crossJoinLateral((eb) =>
      eb.selectFrom("stores").selectAll().whereRef("stores.id", "=", "v.storeId").limit(1).as("s"),
    )
    .crossJoinLateral(promoterIn(selection))
    .select([
      "promoterName",
      "s.name as storeName",
      "s.code as storeCode",
      "s.chain as storeChain",
      "s.address as storeAddress",
      BRANCH.as("storeBranch"),
      statusIn(selection).as("shownStatus"),
    ]);

/** What of a visit is one brand's: its own tasks, no internal note, and no reason that names another. */
function partOf(brand: ChosenBrand, visit: TaskedVisit, forLink = false) {
  const tasks = visit.tasks
    .filter((task) => task.brand === brand.name && !(forLink && task.outcome === "voided"))
    .map(({ reason, ...task }) => ({
      ...task,
      reason: reason && !brand.namesAnother(reason) ? reason : null,
      note: null,
      photoId: null,
    }));
  const skipped = tasks.find(({ outcome }) => outcome === "not_done");
  return {
    tasks,
    templateIds: tasks.map(({ templateId }) => templateId),
    skipReason: (visit.skipReason && skipped?.reason) ?? null,
    skipNote: null,
    skipPhotoId: null,
    note: null,
    decisions: [],
    hiddenPhotoIds: [],
  } satisfies Partial<TaskedVisit>;
}

const TASKED_VISIT = sql.raw<TaskedVisit>(
  `(select to_json(visit) from (select ${fieldsOf(visitFields, "v")}, ${TASKS_JSON} as tasks) visit)`,
);

export async function visitRows(tx: Tx, selection: Selection, ids: readonly string[]) {
  const { brand, forLink } = selection;
  const rows = await namedVisits(tx, selection, ids)
    .crossJoinLateral(photoCounts(selection).as("photos"))
    .selectAll("photos")
    .select(TASKED_VISIT.as("visit"))
    .execute();
  return rows.map(({ visit, ...named }) => {
    if (brand) Object.assign(visit, partOf(brand, visit, forLink));
    return Object.assign(visit, named);
  });
}

export type VisitRow = Awaited<ReturnType<typeof visitRows>>[number];
