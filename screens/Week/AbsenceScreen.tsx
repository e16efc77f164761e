import {
  getAbsence,
  listAbsences,
  type Absence,
  type SavedAbsence,
} from "@shelftrail/domain/api/absences";
import { day, id } from "@shelftrail/domain/api/fields";
import { addDays, mondayOf } from "@shelftrail/domain/rules/dates";
import { laterOf, type DayRange } from "@shelftrail/domain/rules/repeating";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Awaited, Card, Chip, Column, DateField, Note, Row, Screen, toast } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useTexts, useToday, useWholeList } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import PlaceDialog from "../Placing/PlaceDialog";
import MovedDialog, { needsAttention } from "../Routes/MovedDialog";
import AbsenceList from "./AbsenceList";
import AffectedRoutes from "./AffectedRoutes";
import { useAbsenceForm } from "./useAbsenceForm";

const usualRanges = (today: string, first: string) =>
  [
    { label: "common:today", from: today, to: today },
    { label: "common:tomorrow", from: addDays(today, 1), to: addDays(today, 1) },
    { label: "absence.restOfWeek", from: first, to: addDays(mondayOf(first), 6) },
    {
      label: "common:fields.nextWeek",
      from: addDays(mondayOf(today), 7),
      to: addDays(mondayOf(today), 13),
    },
  ] as const;

type Props = ScreenProps<"AbsenceScreen">;

function AbsenceForm({ record, navigation, route: { params } }: Props & { record?: Absence }) {
  const t = useTexts("week");
  const format = useFormat();
  const today = useToday();
  const firstDay = day.safeParse(params?.from).data ?? today;
  const [outcome, setOutcome] = useState<SavedAbsence>();

  const { control, setValue, ...form } = useAbsenceForm({
    record,
    blank: {
      promoterId: id.safeParse(params?.promoterId).data,
      from: firstDay,
      to: laterOf(firstDay, day.safeParse(params?.to).data ?? firstDay),
      coverId: null,
    },
    replaces: (): boolean => replaced !== undefined,
    onSaved(saved) {
      const count = "moved" in saved ? saved.moved : 0;
      if (count === 0) toast.success(t("absence.recorded"));
      else
        toast.success(
          t((record ?? replaced) ? "absence.changed" : "absence.covered", {
            count,
            name: saved.coverName,
          }),
        );
      if ("moved" in saved && needsAttention(saved)) setOutcome(saved);
      else navigation.goBack();
    },
  });
  const [promoterId, coverId, from, to] = useWatch({
    control,
    name: ["promoterId", "coverId", "from", "to"],
  });

  const theirs = useWholeList(
    listAbsences,
    { query: { promoterId } },
    { enabled: Boolean(promoterId) && !record && !outcome },
  ).data;
  const replaced = record
    ? undefined
    : theirs?.find((other) => other.from >= from && other.to <= to);

  function setDays(days: DayRange) {
    setValue("from", days.from, { shouldDirty: true });
    setValue("to", laterOf(days.from, days.to), { shouldDirty: true });
  }

  return (
    <Screen
      title={t(record ? "absence.change" : "absence.record")}
      failure={form.failure}
      mainAction={{ label: t("absence.save"), onPress: form.submit, busy: form.saving }}
    >
      <Row wrap top gap={spacing.lg}>
        <Card style={styles.half}>
          <PromoterField
            control={control}
            name="promoterId"
            label={t("absence.who")}
            known={record}
            disabled={record !== undefined}
          />
          <Column gap={spacing.xs}>
            <Row wrap top>
              <DateField
                label={t("absence.from")}
                value={from}
                min={today}
                onChange={(first) => setDays({ from: first, to })}
                style={styles.field}
              />
              <DateField
                control={control}
                name="to"
                label={t("absence.to")}
                min={from}
                style={styles.field}
              />
            </Row>
            <Row wrap gap={8} lineGap={0}>
              {usualRanges(today, from).map((days) => (
                <Chip
                  key={days.label}
                  label={t(days.label)}
                  selected={days.from === from && days.to === to}
                  onPress={() => setDays(days)}
                />
              ))}
            </Row>
          </Column>
          <PromoterField
            control={control}
            name="coverId"
            label={t("absence.cover")}
            placeholder={t("absence.nobody")}
            hint={t(coverId ? "absence.coverHint" : "absence.nobodyHint")}
            exceptId={promoterId}
            onClear={() => setValue("coverId", null, { shouldDirty: true })}
          />
          {replaced && (
            <Note
              message={t("absence.replaces", { days: format.dayRange(replaced.from, replaced.to) })}
            />
          )}
        </Card>
        <Column gap={spacing.lg} style={styles.half}>
          {promoterId ? (
            <AffectedRoutes
              promoterId={promoterId}
              coverId={coverId}
              formerCoverId={(record ?? replaced)?.coverId}
              from={laterOf(from, today)}
              to={to}
            />
          ) : null}
          {!record && <AbsenceList />}
        </Column>
      </Row>
      {outcome &&
        (outcome.coverId || outcome.unplaced.length === 0 ? (
          <MovedDialog
            result={outcome}
            message={t("absence.leftHint")}
            onClose={navigation.goBack}
          />
        ) : (
          <PlaceDialog what={{ kind: "waiting", promoterId }} onClose={navigation.goBack} />
        ))}
    </Screen>
  );
}

export default function AbsenceScreen(props: Props) {
  const t = useTexts("week");
  const absenceId = props.route.params?.absenceId ?? "";
  const query = useApiQuery(
    getAbsence,
    { params: { id: absenceId } },
    { enabled: absenceId !== "" },
  );
  if (!absenceId || query.data)
    return <AbsenceForm key={absenceId} {...props} record={query.data} />;
  return (
    <Screen title={t("absence.change")}>
      <Awaited query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 150, flexGrow: 1 },
  half: { width: 300, flexGrow: 1 },
});
