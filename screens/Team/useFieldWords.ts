import { speedBands } from "@shelftrail/domain/api/speeds";
import { trafficFactors } from "@shelftrail/domain/api/traffic";
import { role, travelMode } from "@shelftrail/domain/api/users";
import { mealBreak } from "@shelftrail/domain/api/workingTime";
import { z } from "zod";
import { useFormat, useTexts } from "../../hooks";
import { useMoney } from "../../hooks/useMoney";
import team from "../../locales/en/team";

export type FieldName = keyof typeof team.labels;
export const isFieldName = (name: string): name is FieldName => name in team.labels;

const reading =
  <Value>(schema: z.ZodType<Value>, say: (value: Value) => string) =>
  (value: unknown) => {
    const { success, data } = schema.safeParse(value);
    return success ? say(data) : "";
  };

/** The fields of people and settings in words, for the log and for a clash of two edits. */
export function useFieldWords() {
  const t = useTexts("team");
  const format = useFormat();
  const dated = (day: string) => format.day(day, "dated");
  const duration = reading(z.number(), format.duration);
  const money = reading(z.number(), useMoney().format);
  const speeds = reading(speedBands, (bands) =>
    bands
      .map(({ kmh, upToKm }) =>
        t(upToKm ? "values.band" : "values.lastBand", {
          speed: format.number(kmh),
          distance: format.km(upToKm ?? 0),
        }),
      )
      .join("; "),
  );
  const plain = reading(
    z.union([z.string(), z.number().transform((n) => format.number(n))]),
    String,
  );
  const ways: Partial<Record<FieldName, typeof plain>> = {
    ...Object.fromEntries(travelMode.options.map((mode) => [mode, speeds])),
    role: reading(role, (value) => t(`common:role.${value}`)),
    travelMode: reading(travelMode, (value) => t(`common:travelMode.${value}`)),
    workDays: reading(z.array(z.int()), (days) =>
      days.map((day) => format.weekday(day, "short")).join(", "),
    ),
    mealBreak: reading(mealBreak, ({ minutes, from, to }) =>
      minutes
        ? t("values.break", { length: format.duration(minutes), from, to })
        : t("work.noBreak"),
    ),
    traffic: reading(trafficFactors, (factors) =>
      travelMode.options
        .map((mode) => `${t(`common:travelMode.${mode}`)} × ${format.number(factors[mode])}`)
        .join("; "),
    ),
    weeklyLimitMin: duration,
    minutes: duration,
    visitCents: money,
    kmCents: money,
    startsOn: reading(z.string().nullable(), (day) => (day ? dated(day) : t("values.always"))),
    month: reading(z.string(), (month) => format.day(`${month}-01`, "month")),
    holidays: reading(z.array(z.string()), (days) => days.map(dated).join("; ")),
    validUntil: reading(z.string(), dated),
    notDoneReasons: reading(z.array(z.string()), (own) => own.join("; ") || t("values.usual")),
    unplannedVisits: reading(z.boolean(), (allowed) => t(allowed ? "common:yes" : "common:no")),
  };

  const label = (name: FieldName) => t(`labels.${name}`);
  /** Empty for no value. */
  const say = (name: FieldName, value: unknown) => (ways[name] ?? plain)(value);
  return {
    label,
    say,
    /** The `labels` of `useRecordForm` for these fields. */
    forForm: <Name extends FieldName>(...names: Name[]) =>
      Object.fromEntries(
        names.map((name) => [
          name,
          {
            label: label(name),
            show: (fields: Partial<Record<Name, unknown>>) =>
              say(name, fields[name]) || t("common:none"),
          },
        ]),
      ) as Record<Name, { label: string; show(fields: Partial<Record<Name, unknown>>): string }>,
  };
}
