import { randomUUID } from "node:crypto";
import { pinsTheDoor } from "@shelftrail/domain/api/geocode";
import type { PreviewRow } from "@shelftrail/domain/api/imports";
import { DEFAULT_RADIUS_M } from "@shelftrail/domain/api/stores";
import type { Translated } from "@shelftrail/domain/language";
import type { Point } from "@shelftrail/domain/rules/geo";
import { plainText } from "../../addresses/words/normalise";
import type { Located } from "../../sheets/import/locate";
import { tidyText } from "../../sheets/read/grid";
import { RowRefusal } from "../../sheets/read/sheetRow";
import { positionKey, type KnownStore, type StoreFields } from "./matchStores";
import { REMARKS } from "./remarks";
import type { StoreRow } from "./storeSheet";

export interface StorePlan {
  store: StoreFields;
  outcome: PreviewRow["outcome"];
  /** The row's coordinates, if they are not yet the store's sheet position. */
  typed?: Point;
  notes: Translated[];
}

type Pin = Point & { pinConfirmed: boolean; note?: Translated };

const isAt = (a: Point, b: Point | null | undefined) =>
  Boolean(b && positionKey(a) === positionKey(b));

const changesAddress = ({ address }: StoreRow, known: KnownStore) =>
  address !== "" &&
  address !== known.address &&
  plainText(address) !== plainText(tidyText(known.address));

/** An address is looked up once: looking again could give another guess, and a second import would differ. */
export const needsLookUp = (row: StoreRow, known: KnownStore | undefined) =>
  !row.point &&
  row.address !== "" &&
  (!known || (!known.pinConfirmed && changesAddress(row, known)));

function typedPin(row: StoreRow, point: Point, known: KnownStore | undefined): Pin {
  if (known && isAt(point, known))
    return { ...known, pinConfirmed: known.pinConfirmed || row.pinConfirmed === true };
  // The pin was corrected since the sheet last said this, or the sheet itself calls this a guess.
  if (known?.pinConfirmed && (isAt(point, known.sheetPosition) || row.pinConfirmed === false)) {
    return { ...known, note: REMARKS.pinKept };
  }
  return { ...point, pinConfirmed: row.pinConfirmed ?? true };
}

function pinOf(row: StoreRow, known: KnownStore | undefined, located: Located): Pin {
  if (row.point) return typedPin(row, row.point, known);
  if (known && !needsLookUp(row, known)) {
    return { ...known, note: changesAddress(row, known) ? REMARKS.pinKept : undefined };
  }
  const hit = located.get(row.address);
  if (!hit)
    throw new RowRefusal(
      row.address ? REMARKS.addressNotFound(row.address) : REMARKS.noPlace(row.name),
    );
  const pinConfirmed = pinsTheDoor(hit) && !hit.doubtful;
  return { ...hit, pinConfirmed, note: pinConfirmed ? undefined : REMARKS.pinGuessed(hit) };
}

/** A blank cell changes nothing, and nor does one that differs only in its spaces. */
const textAfter = <Kept extends string | null>(written: string | null | undefined, kept: Kept) =>
  !written || written === kept || (kept && written === tidyText(kept)) ? kept : written;

/** What a row makes of its store, or of a new one. Throws a `RowRefusal` if it cannot be placed. */
export function planStore(
  row: StoreRow,
  known: KnownStore | undefined,
  located: Located,
): StorePlan {
  const { lat, lon, pinConfirmed, note } = pinOf(row, known, located);
  const store: StoreFields = {
    id: known?.id ?? randomUUID(),
    name: known && row.nameMadeUp ? known.name : textAfter(row.name, known?.name ?? ""),
    address: textAfter(row.address, known?.address ?? ""),
    code: textAfter(row.code, known?.code ?? null),
    chain: textAfter(row.chain, known?.chain ?? null),
    hours: textAfter(row.hours, known?.hours ?? null),
    radiusM: row.radiusM ?? known?.radiusM ?? DEFAULT_RADIUS_M,
    active: row.active ?? known?.active ?? true,
    lat,
    lon,
    pinConfirmed,
  };
  const notes = note ? [note] : [];
  if (!known) return { store, outcome: "created", typed: row.point, notes };

  const moved = !isAt(store, known);
  if (row.code && store.name !== known.name && (moved || changesAddress(row, known))) {
    notes.push(REMARKS.replaces(row.code, known.name));
  }
  const isSame = Object.entries(store).every(
    ([field, value]) => value === known[field as keyof StoreFields],
  );
  const typed = moved || !known.sheetPosition ? row.point : undefined;
  return { store, outcome: isSame ? "unchanged" : "updated", typed, notes };
}
