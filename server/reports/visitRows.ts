import { visit as visitFields, type TaskedVisit, type Visit } from "@shelftrail/domain/api/visits";
import { sql } from "kysely";
import type { z } from "zod";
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
function partOf(
  brand: ChosenBrand,
  visit: Pick<TaskedVisit, "tasks" | "skipReason">,
  forLink = false,
) {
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

/** Gives a function that reads these fields of visits, with their tasks, names and counts of photos. */
function rowsWith<Fields extends Pick<Visit, "skipReason">>(
  fields: z.ZodObject & z.ZodType<Fields>,
) {
  const tasked = sql.raw(
    `(select to_json(visit) from (select ${fieldsOf(fields, "v")}, ${TASKS_JSON} as tasks) visit)`,
  );
  return async (tx: Tx, selection: Selection, ids: readonly string[]) => {
    const { brand, forLink } = selection;
    const rows = await namedVisits(tx, selection, ids)
      .crossJoinLateral(photoCounts(selection).as("photos"))
      .selectAll("photos")
      .select(tasked.as("json"))
      .execute();
    return rows.map(({ json, ...named }) => {
      const visit = json as Fields & Pick<TaskedVisit, "tasks">;
      if (brand) Object.assign(visit, partOf(brand, visit, forLink));
      return Object.assign(visit, named);
    });
  };
}

export const visitRows = rowsWith(visitFields);

/** With only the fields that a sheet prints. */
export const sheetRows = rowsWith(
  visitFields.pick({
    id: true,
    routeId: true,
    date: true,
    seq: true,
    plannedArrival: true,
    plannedMin: true,
    flags: true,
    checkInAt: true,
    checkInAccuracyM: true,
    checkInDistM: true,
    checkOutAt: true,
    leftAt: true,
    skipReason: true,
    skipNote: true,
    minutesInStore: true,
    correctedMin: true,
    decisions: true,
  }),
);

export type VisitRow = Awaited<ReturnType<typeof sheetRows>>[number];
