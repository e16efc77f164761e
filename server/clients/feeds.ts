import { CLIENT_FEEDS, FEED_NAMES, type FeedName } from "@shelftrail/domain/api/clientLinks";
import { addDays } from "@shelftrail/domain/rules/dates";
import { handlePublic } from "../http/handler";
import type { Edition } from "../reports/edition";
import { SHEETS } from "../reports/sheets";
import type { VisitRow } from "../reports/visitRows";
import type { SheetLayout } from "../sheets/layout";
import { writeCsv } from "../sheets/writeCsv";
import { clientWith, type Client } from "./client";

// Clients build on these columns. Their names, order and values are the same in every language,
// and a new one goes at the end.

type Cell = string | number | boolean | null | undefined;
type OfVisit = Pick<
  VisitRow,
  "id" | "date" | "storeCode" | "storeName" | "storeChain" | "storeAddress" | "promoterName"
>;

const table = <Row extends OfVisit>(
  batches: SheetLayout<Row>["batches"],
  own: Record<string, (row: Row) => Cell>,
): SheetLayout<Row> => ({
  name: "",
  language: "en",
  batches,
  columns: Object.entries<(row: Row) => Cell>({
    date: (row) => row.date,
    visit_id: (row) => row.id,
    store_code: (row) => row.storeCode,
    store: (row) => row.storeName,
    chain: (row) => row.storeChain,
    address: (row) => row.storeAddress,
    promoter: (row) => row.promoterName,
    ...own,
  }).map(([title, cellOf]) => ({
    title,
    value(row) {
      const cell = cellOf(row) ?? null;
      return typeof cell === "boolean" ? String(cell) : cell;
    },
  })),
});

async function* reshaped<Row, Shaped>(
  { batches }: SheetLayout<Row>,
  shape: (row: Row) => Shaped[],
) {
  for await (const rows of batches) yield rows.flatMap(shape);
}

const FEEDS: Record<FeedName, (edition: Edition, client: Client) => SheetLayout<unknown>> = {
  visits: (edition, client) =>
    table(
      reshaped(SHEETS.tasks(edition, client.transact), (row) =>
        row.task.outcome === "pending" ? [] : [row],
      ),
      {
        task: ({ task }) => task.name,
        outcome: ({ task }) => task.outcome,
        reason: ({ task }) => client.shownReason(task.reason, "en"),
        checked_in_at: ({ checkInAt }) => checkInAt && edition.localTime(checkInAt),
      },
    ),

  answers: (edition, client) =>
    table(
      reshaped(SHEETS.answers(edition, client.transact), (row) =>
        (row.answer.photos ?? [null]).map((photo) => ({ ...row, photo })),
      ),
      {
        task: ({ answer }) => edition.versionOf(answer)?.name,
        step_id: ({ answer }) => answer.stepId,
        step: ({ answer }) => answer.label,
        type: ({ answer }) => answer.type,
        answer({ answer: { type, value } }) {
          if (type === "photo" || type === "signature") return null;
          return Array.isArray(value) ? value.join("; ") : value;
        },
        answered_at: ({ answer }) => edition.localTime(answer.answeredAt),
        photo_url: ({ id, photo }) => photo && edition.publicUrl + client.photoPath(id, photo.id),
        photo_taken_at: ({ photo }) => photo?.takenAt && edition.localTime(photo.takenAt),
      },
    ),

  products: (edition, client) =>
    table(SHEETS.products(edition, client.transact).batches, {
      task: ({ answer }) => edition.versionOf(answer)?.name,
      product: ({ answer }) => answer.name,
      barcode: ({ answer }) => answer.ean,
      product_code: ({ answer }) => answer.code,
      category: ({ answer }) => answer.category,
      competitor: ({ answer }) => answer.competitor,
      on_shelf: ({ answer }) => answer.present,
      price: ({ answer }) => answer.priceCents && answer.priceCents / 100,
      expires_on: ({ answer }) => answer.expiresOn,
      facings: ({ answer }) => answer.facings,
      stock: ({ answer }) => answer.stock,
    }),
};

export const feedHandlers = FEED_NAMES.map((name) =>
  handlePublic(CLIENT_FEEDS[name], async (call) => {
    const client = await clientWith(call.params.token, call);
    const { days, to, from = days ? addDays(client.today, 1 - days) : undefined } = call.query;
    return writeCsv(FEEDS[name](await client.editionOf({ from, to }, "en"), client));
  }),
);
