import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { PHOTO_URLS } from "../visits/visitJson";
import { answerShown, PROMOTER, type Selection } from "./matching";

export const RECEIVED_PHOTOS = sql.raw<string[]>(PHOTO_URLS);

/** The visits with these ids as `v`, in the order given. */
const visitsInOrder = ({ db }: Tx, ids: readonly string[]) =>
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

const photoCounts = (selection: Selection) => sql<{ photosTaken: number; photosReceived: number }>`(
  select coalesce(sum(jsonb_array_length(a.value)), 0) as photos_taken,
    coalesce(sum(cardinality(${RECEIVED_PHOTOS})), 0) as photos_received
  from answers a where a.visit_id = v.id and a.type = 'photo' and jsonb_typeof(a.value) = 'array'
    and ${answerShown(selection)})`;

/** Those visits with the names of their stores and promoters. */
export const namedVisits = (tx: Tx, ids: readonly string[]) =>
  visitsInOrder(tx, ids)
    .crossJoinLateral((eb) =>
      eb.selectFrom("stores").selectAll().whereRef("stores.id", "=", "v.storeId").limit(1).as("s"),
    )
    .crossJoinLateral(PROMOTER)
    .select([
      "promoterName",
      "s.name as storeName",
      "s.code as storeCode",
      "s.chain as storeChain",
      "s.address as storeAddress",
    ]);

export const visitRows = (tx: Tx, selection: Selection, ids: readonly string[]) =>
  namedVisits(tx, ids)
    .crossJoinLateral(photoCounts(selection).as("photos"))
    .selectAll(["v", "photos"])
    .execute();

export type VisitRow = Awaited<ReturnType<typeof visitRows>>[number];
