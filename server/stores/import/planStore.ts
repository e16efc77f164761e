import { randomUUID } from "node:crypto";
import { DEFAULT_RADIUS_M } from "@shelftrail/domain/api/stores";
import { formatPoint } from "@shelftrail/domain/rules/coordinates";
import type { Point } from "@shelftrail/domain/rules/geo";
import { inNotation } from "@shelftrail/domain/rules/hours";
import { codeKey } from "@shelftrail/domain/rules/storeKeys";
import { outcomeOf, type Outcome } from "../../sheets/import/importer";
import type { Located } from "../../sheets/import/locate";
import { textAfter } from "../../sheets/read/grid";
import { RowRefusal, type Note } from "../../sheets/read/sheetRow";
import { followsAddress, pinAfterAddress, pinAt, type Pin } from "../pins";
import { positionKey, type KnownStore, type StoreFields } from "./knownStores";
import { NOTES, REMARKS } from "./remarks";
import type { StoreRow } from "./storeSheet";

export interface StorePlan extends Outcome {
  store: StoreFields;
  /** The row's coordinates, if they are not yet the store's sheet position. */
  typed?: Point;
  note?: Note;
}

const isAt = (a: Point, b: Point | null | undefined) =>
  Boolean(b && positionKey(a) === positionKey(b));

/** The row's coordinates, unless the store has them or was moved since the sheet last gave them. */
export const newPoint = ({ point }: StoreRow, known: KnownStore | undefined) =>
  point && (isAt(point, known) || isAt(point, known?.sheetPosition)) ? undefined : point;

export const needsLookUp = (row: StoreRow, known: KnownStore | undefined) =>
  row.address !== "" && !newPoint(row, known) && (!known || followsAddress(known, row.address));

type NotedPin = Pin & { note?: Note };

const givenPin = (point: Point, { pinConfirmed = true }: StoreRow): Pin => ({
  ...point,
  pinConfirmed,
  pinSource: "given",
});

function firstPin(row: StoreRow, located: Located): NotedPin {
  if (row.point) return givenPin(row.point, row);
  const hit = located.get(row.address);
  if (!hit)
    throw new RowRefusal(
      row.fault ?? (row.address ? REMARKS.addressNotFound(row.address) : REMARKS.noPlace(row.name)),
    );
  const pin = pinAt(hit);
  return { ...pin, note: pin.pinConfirmed ? undefined : NOTES.pinGuessed(hit) };
}

function laterPin(row: StoreRow, known: KnownStore, located: Located): NotedPin {
  const point = newPoint(row, known);
  // A guess never moves a confirmed pin.
  if (point && !(known.pinConfirmed && row.pinConfirmed === false)) return givenPin(point, row);

  const hit = located.get(row.address);
  const pin = pinAfterAddress(known, row.address, hit);
  if (hit && !isAt(pin, known))
    return { ...pin, note: pin.pinConfirmed ? undefined : NOTES.pinGuessed(hit) };
  if (known.pinConfirmed && !pin.pinConfirmed) return { ...pin, note: NOTES.pinOutdated };
  if (row.point && !isAt(row.point, known)) return { ...pin, note: NOTES.pinKept };
  // An export's "yes" was said of the address that the store had then.
  const vouches = row.point && row.pinConfirmed && pin.pinSource !== "former_address";
  return vouches ? { ...pin, pinConfirmed: true } : pin;
}

const shown = ({ id, lat, lon, pinSource, ...fields }: StoreFields) => ({
  ...fields,
  coordinates: formatPoint({ lat, lon }),
});

/** What a row makes of its store, or of a new one. Throws a `RowRefusal` if it cannot be placed. */
export function planStore(
  row: StoreRow,
  known: KnownStore | undefined,
  located: Located,
): StorePlan {
  const { note, ...pin } = known ? laterPin(row, known, located) : firstPin(row, located);
  const store: StoreFields = {
    id: known?.id ?? randomUUID(),
    name: known && row.nameMadeUp ? known.name : textAfter(row.name, known?.name ?? ""),
    code: textAfter(row.code, known?.code ?? null, codeKey),
    chain: textAfter(row.chain, known?.chain ?? null),
    address: textAfter(row.address, known?.address ?? ""),
    hours: textAfter(row.hours, known?.hours ?? null, inNotation),
    contact: textAfter(row.contact, known?.contact ?? null),
    phone: textAfter(row.phone, known?.phone ?? null),
    entryNotes: textAfter(row.entryNotes, known?.entryNotes ?? null),
    radiusM: row.radiusM ?? known?.radiusM ?? DEFAULT_RADIUS_M,
    active: row.active ?? known?.active ?? true,
    ...pin,
  };
  const wasUsed = row.point && (isAt(row.point, store) || isAt(row.point, known));
  const typed =
    wasUsed && row.point && !isAt(row.point, known?.sheetPosition) ? row.point : undefined;
  return { store, typed, note, ...outcomeOf(known && shown(known), shown(store)) };
}
