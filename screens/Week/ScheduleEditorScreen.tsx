import { useNavigation } from "@react-navigation/native";
import { getSchedule, REPEAT_WEEKS, type ScheduleDetail } from "@shelftrail/domain/api/schedules";
import { nextDates, nextOccurrence } from "@shelftrail/domain/rules/repeating";
import { pointOf } from "@shelftrail/domain/rules/routePlan";
import { WEEKDAYS } from "@shelftrail/domain/rules/weekdays";
import { useState } from "react";
import { useWatch, type Control } from "react-hook-form";
import { StyleSheet, type ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import {
  Awaited,
  Card,
  DateField,
  Note,
  Row,
  Screen,
  SelectField,
  SplitView,
  toast,
} from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useIsWide, useSession, useTexts, useToday } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import DayMap, { useDayMapHeight } from "../Routes/DayMap";
import FitNote from "../Routes/FitNote";
import StopsSection from "../Routes/StopsSection";
import { useDayView } from "../Routes/useDayView";
import type { StopsEditor } from "../Routes/usePlanForm";
import { useScheduleForm, type ScheduleValues } from "./useScheduleForm";
import { useStopRepeating } from "./useStopRepeating";

const DATES_SHOWN = 3;

interface RhythmProps {
  control: Control<ScheduleValues>;
  schedule?: ScheduleDetail;
  onEndless(): void;
}

function RhythmFields({ control, schedule, onEndless }: RhythmProps) {
  const t = useTexts("week");
  const words = useTexts("routes");
  const format = useFormat();
  const startsOn = useWatch({ control, name: "startsOn" });
  return (
    <Card gap={spacing.sm}>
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
          min={startsOn}
          onClear={onEndless}
          style={styles.field}
        />
      </Row>
    </Card>
  );
}

function ScheduleEditor({ schedule }: { schedule?: ScheduleDetail }) {
  const t = useTexts("week");
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const wide = useIsWide();
  const { holidays } = useSession().company;
  const mapHeight = useDayMapHeight();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [openKey, setOpenKey] = useState<string>();

  const { control, setValue, getValues, ...form } = useScheduleForm(schedule, () => {
    toast.success(t("common:saved"));
    navigation.goBack();
  });
  const stopRepeating = useStopRepeating(() => {
    form.allowLeaving();
    navigation.goBack();
  });
  useWatch({ control });
  const values = getValues();
  const dates = nextDates(values, today, holidays, DATES_SHOWN);
  const editor: StopsEditor = {
    form: {
      ...values,
      date: nextOccurrence({ ...values, endsOn: null }, today) ?? today,
      start: pointOf(schedule?.startLat, schedule?.startLon),
      startTime: schedule?.startTime ?? null,
    },
    change: ({ stops = values.stops }) =>
      setValue("stops", stops, { shouldDirty: true, shouldValidate: form.formState.isSubmitted }),
  };
  const view = useDayView(editor.form, undefined);
  const anyStops = values.stops.length > 0;

  return (
    <Screen
      scroll={false}
      title={t(schedule ? "schedules.edit" : "schedules.new")}
      failure={form.formState.errors.stops?.message ?? form.failure}
      mainAction={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
      menu={[
        schedule !== undefined && {
          label: t("schedules.stop"),
          icon: "repeat-off",
          danger: true,
          onPress: () => stopRepeating(schedule),
        },
      ]}
    >
      <SplitView
        scrollRef={scrollRef}
        asideHeight={anyStops ? mapHeight : 0}
        aside={(wide || anyStops) && <DayMap view={view} onPress={setOpenKey} />}
        lead={
          <>
            {schedule?.orphaned && schedule.promoterId === values.promoterId ? (
              <Note
                tone="error"
                message={t("schedules.orphanedHint", { name: schedule.promoterName })}
              />
            ) : (
              <Note
                title={
                  dates.length > 0
                    ? `${t("schedules.next")}: ${dates.map((date) => format.day(date, "short")).join(", ")}`
                    : t("schedules.ended")
                }
                message={t(schedule ? "schedules.editHint" : "schedules.newHint")}
              />
            )}
            <RhythmFields
              control={control}
              schedule={schedule}
              onEndless={() => setValue("endsOn", null, { shouldDirty: true })}
            />
          </>
        }
      >
        <StopsSection
          repeating
          editor={editor}
          view={view}
          status="draft"
          scrollRef={scrollRef}
          openKey={openKey}
          onOpen={setOpenKey}
          onClose={() => setOpenKey(undefined)}
        >
          <FitNote view={view} />
        </StopsSection>
      </SplitView>
    </Screen>
  );
}

export default function ScheduleEditorScreen({ route }: ScreenProps<"ScheduleEditorScreen">) {
  const t = useTexts("week");
  const id = route.params?.scheduleId ?? "";
  const query = useApiQuery(getSchedule, { params: { id } }, { enabled: id !== "" });
  if (!id || query.data) return <ScheduleEditor key={id} schedule={query.data} />;
  return (
    <Screen title={t("schedules.edit")}>
      <Awaited query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: 170, flexGrow: 1 } });
