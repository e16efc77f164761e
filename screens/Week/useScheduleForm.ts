import {
  createSchedule,
  getSchedule,
  schedule as scheduleSchema,
  updateSchedule,
  type ScheduleDetail,
} from "@shelftrail/domain/api/schedules";
import { explain } from "@shelftrail/domain/validation";
import { z } from "zod";
import { useFormat, useServices, useTexts, useToday } from "../../hooks";
import { useRecordForm } from "../../hooks/useRecordForm";
import { withStops, type FormStop } from "../Routes/planForm";
import { usePromoterNames } from "./usePromoterNames";

const typed = scheduleSchema
  .pick({ promoterId: true, weekday: true, everyWeeks: true, startsOn: true, endsOn: true })
  .extend({
    stops: z
      .array(z.custom<FormStop>())
      .refine(
        ({ length }) => length > 0,
        explain({ en: "Add at least one store.", pt: "Adicione pelo menos uma loja." }),
      ),
  });
export type ScheduleValues = z.infer<typeof typed>;

/** Without the stores that are inactive or gone. */
const valuesOf = ({
  promoterId,
  weekday,
  everyWeeks,
  startsOn,
  endsOn,
  stops,
  stores,
}: ScheduleDetail) => ({
  promoterId,
  weekday,
  everyWeeks,
  startsOn,
  endsOn,
  stops: withStops(
    [],
    stops.flatMap(({ storeId, templateIds, plannedMin }) =>
      stores
        .filter(({ id }) => id === storeId)
        .map((store) => ({ store, templateIds, plannedMin })),
    ),
  ),
});

const bodyOf = ({ stops, ...rhythm }: ScheduleValues) => ({
  ...rhythm,
  stops: stops.map(({ store, templateIds, plannedMin }) => ({
    storeId: store.id,
    storeName: store.name,
    templateIds,
    plannedMin,
  })),
});

export function useScheduleForm(schedule: ScheduleDetail | undefined, onSaved: () => void) {
  const t = useTexts("week");
  const words = useTexts("routes");
  const format = useFormat();
  const today = useToday();
  const { api } = useServices();
  const { remember, nameOf } = usePromoterNames();

  return useRecordForm(typed, {
    record: schedule,
    create: createSchedule,
    update: updateSchedule,
    async read(id) {
      const latest = await api.call(getSchedule, { params: { id } });
      remember(latest.promoterName);
      return latest;
    },
    formOf: (saved) =>
      saved
        ? valuesOf(saved)
        : { weekday: 1, everyWeeks: 1 as const, startsOn: today, endsOn: null, stops: [] },
    bodyOf,
    fieldsOf: (saved) => bodyOf(valuesOf(saved)),
    labels: {
      promoterId: {
        label: t("common:role.promoter"),
        show: ({ promoterId }) => nameOf(promoterId),
      },
      weekday: { label: t("schedules.weekday"), show: ({ weekday }) => format.weekday(weekday) },
      everyWeeks: {
        label: t("schedules.rhythm"),
        show: ({ everyWeeks: count }) => words("repeat.every", { count }),
      },
      startsOn: { label: t("schedules.from"), show: ({ startsOn }) => format.day(startsOn) },
      endsOn: {
        label: t("schedules.until"),
        show: ({ endsOn }) => (endsOn ? format.day(endsOn) : t("schedules.noEnd")),
      },
      stops: {
        label: words("columns.stops"),
        show: ({ stops }) =>
          stops
            .map(({ storeName, plannedMin }) => `${storeName} (${format.duration(plannedMin)})`)
            .join(" → "),
      },
    },
    onSaved,
  });
}
