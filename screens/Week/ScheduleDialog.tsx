import {
  REPEAT_WEEKS,
  schedule as scheduleSchema,
  updateSchedule,
  type Schedule,
} from "@shelftrail/domain/api/schedules";
import { addDays } from "@shelftrail/domain/rules/dates";
import { laterOf, occurrences } from "@shelftrail/domain/rules/repeating";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { DateField, Dialog, Note, Row, SelectField } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { useApiForm, useApiMutation, useFormat, useTexts, useToday } from "../../hooks";
import StoreLines from "../Routes/StoreLines";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DATES_SHOWN = 3;

const editable = scheduleSchema.pick({
  promoterId: true,
  weekday: true,
  everyWeeks: true,
  startsOn: true,
  endsOn: true,
});

/** Without the stores that are inactive or gone. */
export const usableStopsOf = ({ stops }: Schedule) =>
  stops.flatMap(({ storeId, storeName }) => (storeName === null ? [] : { storeId, storeName }));

interface Props {
  schedule: Schedule;
  onStop(): void;
  onClose(): void;
}

export default function ScheduleDialog({ schedule, onStop, onClose }: Props) {
  const t = useTexts("week");
  const words = useTexts("routes");
  const format = useFormat();
  const today = useToday();
  const update = useApiMutation(updateSchedule, { success: t("common:saved"), onSuccess: onClose });
  const { control, ...form } = useApiForm(editable, {
    defaultValues: editable.parse(schedule),
    onSubmit: (body) => update.mutateAsync({ params: { id: schedule.id }, body }),
  });
  const rhythm = { ...schedule, ...useWatch({ control }) };
  const from = laterOf(today, rhythm.startsOn);
  const dates = occurrences(rhythm, {
    from,
    to: addDays(from, DATES_SHOWN * 7 * rhythm.everyWeeks - 1),
  })
    .map((date) => format.day(date, "short"))
    .join(", ");
  const stops = usableStopsOf(schedule);

  return (
    <Dialog
      title={t("schedules.edit")}
      onClose={onClose}
      edited={form.formState.isDirty}
      failure={form.failure}
      action={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
      secondAction={{ label: t("schedules.stop"), danger: true, onPress: onStop }}
    >
      <PromoterField
        control={control}
        name="promoterId"
        label={t("common:role.promoter")}
        known={schedule}
      />
      <Row wrap top>
        <SelectField
          control={control}
          name="weekday"
          label={t("schedules.weekday")}
          options={WEEKDAYS.map((value) => ({ value, label: format.weekday(value) }))}
          style={styles.field}
        />
        <SelectField
          control={control}
          name="everyWeeks"
          label={t("schedules.rhythm")}
          options={REPEAT_WEEKS.map((count) => ({
            value: count,
            label: words("repeat.every", { count }),
          }))}
          style={styles.field}
        />
      </Row>
      <Row wrap top>
        <DateField
          control={control}
          name="startsOn"
          label={t("schedules.from")}
          style={styles.field}
        />
        <DateField
          control={control}
          name="endsOn"
          label={t("schedules.until")}
          placeholder={t("schedules.noEnd")}
          min={rhythm.startsOn}
          onClear={() => form.setValue("endsOn", null, { shouldDirty: true })}
          style={styles.field}
        />
      </Row>
      <Note
        title={dates ? `${t("schedules.next")}: ${dates}` : t("schedules.ended")}
        message={t("schedules.editHint")}
      />
      <StoreLines title={t("common:stops", { count: stops.length })} stops={stops} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: 180, flexGrow: 1 } });
