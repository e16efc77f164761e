import { timeOfDay } from "@shelftrail/domain/api/fields";
import {
  DEFAULT_RADIUS_M,
  storeBody,
  type Store,
  type StoreBody,
} from "@shelftrail/domain/api/stores";
import { clockTime, formatHours, parseHours, windowBetween } from "@shelftrail/domain/rules/hours";
import { explain } from "@shelftrail/domain/validation";
import type { Control } from "react-hook-form";
import { z } from "zod";

/** An opening and a closing time, as they were typed. */
export type Period = [from: string, to: string];
/** Monday first. A day with no periods is closed. */
export type WeekGrid = Period[][];

const pin = storeBody.pick({ lat: true, lon: true, pinConfirmed: true });

export const storeForm = storeBody
  .pick({ name: true, address: true, chain: true, code: true, radiusM: true })
  .extend({
    pin: pin.nullable().refine(
      (placed) => placed !== null,
      explain({
        en: "Place the pin: choose a suggestion, or paste the coordinates.",
        pt: "Coloque o pino: escolha uma sugestão ou cole as coordenadas.",
      }),
    ),
    /** A grid, or text that planning cannot use. */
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

export function formOf(store?: Store): Typed {
  const week = parseHours(store?.hours ?? null);
  return {
    name: store?.name ?? "",
    address: store?.address ?? "",
    chain: store?.chain ?? "",
    code: store?.code ?? "",
    radiusM: store?.radiusM ?? DEFAULT_RADIUS_M,
    pin: store ? pin.parse(store) : null,
    hours:
      week?.map((day) => day.map(([from, to]): Period => [clockTime(from), clockTime(to)])) ??
      store?.hours ??
      null,
  };
}

export const bodyOf = ({ pin: placed, hours, ...fields }: Checked): StoreBody => ({
  ...fields,
  ...placed,
  hours: Array.isArray(hours)
    ? formatHours(hours.map((day) => day.map((period) => windowBetween(...period))))
    : hours,
});

/** Only what was edited, so that a colleague's other edits and the wording of untouched hours both stay. */
export function editsTo(store: Store, values: Checked): Partial<StoreBody> {
  const before = bodyOf({
    ...formOf(store),
    chain: store.chain,
    code: store.code,
    pin: pin.parse(store),
  });
  const edits = Object.fromEntries(
    Object.entries(bodyOf(values)).filter(
      ([field, value]) => value !== before[field as keyof StoreBody],
    ),
  );
  return "lat" in edits || "lon" in edits ? { ...edits, ...values.pin } : edits;
}
