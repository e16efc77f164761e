import { timeOfDay } from "@shelftrail/domain/api/fields";
import { DEFAULT_RADIUS_M, storeBody, type StoreRecord } from "@shelftrail/domain/api/stores";
import {
  clockTime,
  formatHours,
  inNotation,
  parseHours,
  windowBetween,
} from "@shelftrail/domain/rules/hours";
import { explain } from "@shelftrail/domain/validation";
import type { Control } from "react-hook-form";
import { z } from "zod";

/** An opening and a closing time, as they were typed. */
export type Period = [from: string, to: string];
/** Monday first. A day with no periods is closed. */
export type WeekGrid = Period[][];

const pin = storeBody.pick({ lat: true, lon: true, pinConfirmed: true, pinSource: true });

export const storeForm = storeBody
  .omit({ lat: true, lon: true, pinConfirmed: true, pinSource: true, active: true })
  .extend({
    /** The user has said that the pin is right for the new address too. */
    pinStays: z.boolean(),
    pin: pin.nullable().refine(
      (placed) => placed !== null,
      explain({
        en: "Place the pin: choose a suggestion, or paste the coordinates.",
        pt: "Coloque o pino: escolha uma sugestão ou cole as coordenadas.",
      }),
    ),
    /** A grid, or text as it was typed. */
    hours: z.union([storeBody.shape.hours, z.custom<WeekGrid>(Array.isArray)]).refine(
      (hours) =>
        !Array.isArray(hours) || hours.flat(2).every((time) => timeOfDay.safeParse(time).success),
      explain({
        en: "Give each open day an opening and a closing time.",
        pt: "Informe a abertura e o fechamento de cada dia aberto.",
      }),
    ),
  });

type Typed = z.input<typeof storeForm>;
type Checked = z.output<typeof storeForm>;
export type StoreControl = Control<Typed, unknown, Checked>;

export const gridOf = (hours: string | null | undefined): WeekGrid | undefined =>
  parseHours(hours ?? null)?.map((day) =>
    day.map(([from, to]) => [clockTime(from), clockTime(to)]),
  );

export function formOf(store?: StoreRecord): Typed {
  return {
    name: store?.name ?? "",
    address: store?.address ?? "",
    chain: store?.chain ?? "",
    code: store?.code ?? "",
    contact: store?.contact ?? "",
    phone: store?.phone ?? "",
    entryNotes: store?.entryNotes ?? "",
    pinStays: false,
    radiusM: store?.radiusM ?? DEFAULT_RADIUS_M,
    pin: store ? pin.parse(store) : null,
    hours: gridOf(store?.hours) ?? store?.hours ?? "",
  };
}

const hoursText = (hours: Checked["hours"]) =>
  Array.isArray(hours)
    ? formatHours(hours.map((day) => day.map((period) => windowBetween(...period))))
    : hours && inNotation(hours);

export const bodyOf = ({ pin: placed, pinStays, hours, ...fields }: Checked) => ({
  ...fields,
  ...placed,
  hours: hoursText(hours),
});

/** Its hours as the grid would write them, so that untouched hours keep their wording. */
export const fieldsOf = (store: StoreRecord) => ({
  ...store,
  hours: hoursText(formOf(store).hours),
});
