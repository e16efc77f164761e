import { parseCoordinate, type Axis } from "@shelftrail/domain/rules/coordinates";
import { houseNumberIn, type AddressPoint } from "../load/addressPoint";
import { cnefe } from "./cnefe";
import type { PointAsWritten } from "./csvFormat";
import { openAddresses } from "./openAddresses";

export type SkipRow = (row: number, cause: string) => void;

const MOST_TITLE_ROWS = 20;

const unknownFormat = () =>
  new Error("It has neither OpenAddresses' columns (LON, LAT, NUMBER, STREET) nor CNEFE's.");

const MAYBE_UNTIDY = /[^ -~\u00c0-\u00ff]| {2}/;

/** One line with single spaces, and with accents joined to their letters. */
const tidy = (cell = "") =>
  (MAYBE_UNTIDY.test(cell) ? cell.normalize().replace(/[\s\p{Cc}]+/gu, " ") : cell).trim();

/** The reader of the rows under this one, if it is the header of a known format. */
async function readerUnder(header: readonly string[]) {
  const titles = header.map((title) => tidy(title).toUpperCase().replaceAll(" ", "_"));
  const columns = new Map(titles.map((title, i) => [title, i]));
  const format = [openAddresses, cnefe].find(({ mark }) => columns.has(mark));
  if (!format) return undefined;
  const missing = format.needs.filter((title) => !columns.has(title));
  if (missing.length > 0)
    throw new Error(`This ${format.name} file lacks the columns ${missing.join(", ")}.`);
  const read = await format.prepare();
  return (cells: readonly string[]) =>
    cells.length > header.length && cells.slice(header.length).some(tidy)
      ? "it has more cells than there are titles. Put quotes around a text that holds the separator"
      : pointOf(read((title) => tidy(cells[columns.get(title) ?? cells.length])));
}

/** The point, or else why the row is none. */
function pointOf(written: PointAsWritten | null): AddressPoint | string {
  if (!written) return "its position is only that of its locality";
  if (!written.street && !written.shop) return "it names no street";
  const lat = parseCoordinate(written.lat, "lat");
  const lon = parseCoordinate(written.lon, "lon");
  const unreadable = (axis: Axis) =>
    `"${written[axis]}" is not a position in degrees, such as -23.5614`;
  if (lat === null || (lat === 0 && lon === 0)) return unreadable("lat");
  if (lon === null) return unreadable("lon");
  const { street, shop, district, city, region, postcode } = written;
  return {
    lat,
    lon,
    number: houseNumberIn(written.number),
    street,
    shop,
    district,
    city,
    region,
    postcode,
  };
}

export async function* csvPoints(
  batches: AsyncIterable<string[][]>,
  onSkip: SkipRow,
): AsyncGenerator<AddressPoint[]> {
  let read: Awaited<ReturnType<typeof readerUnder>>;
  let row = 0;
  for await (const rows of batches) {
    const points: AddressPoint[] = [];
    for (const cells of rows) {
      row += 1;
      if (!read) {
        if (row > MOST_TITLE_ROWS) throw unknownFormat();
        read = await readerUnder(cells);
      } else if (cells.some((cell) => cell.trim())) {
        const point = read(cells);
        if (typeof point === "string") onSkip(row, point);
        else points.push(point);
      }
    }
    yield points;
  }
  if (!read) throw unknownFormat();
}
