import { useNavigation } from "@react-navigation/native";
import type { PromoterStatement } from "@shelftrail/domain/api/statements";
import { useState } from "react";
import {
  AppText,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Screen,
  StatTile,
} from "../../components";
import { useFormat, useSession, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import AmountTile from "./AmountTile";
import MonthPill from "./MonthPill";
import RatesDialog from "./RatesDialog";
import { useEffortWords } from "./useEffortWords";
import { listed, useFigures } from "./useFigures";
import { usePromoterMonth } from "./usePromoterMonth";

function Totals({ statement }: { statement: PromoterStatement }) {
  const t = useTexts("statements");
  const format = useFormat();
  const { count, earned, bases, rates } = useFigures(statement);
  const words = useEffortWords(statement);
  const amount = earned(statement);
  const paidAt = [
    rates(statement.rates),
    ...(statement.rateChanges ?? []).map((change) =>
      t("rates.from", { day: format.day(change.startsOn, "short"), rates: rates(change) }),
    ),
  ].join("\n");

  return (
    <>
      <Row wrap>
        <StatTile compact label={t("days")} value={count(statement.days)} />
        <StatTile compact label={t("visitsDone")} value={count(statement.visitsDone)} />
        <StatTile compact label="Km" value={count(statement.km)} />
        {amount && <AmountTile value={amount} hint={paidAt} />}
      </Row>
      <AppText variant="small">
        {listed(
          `${t("inStore")}: ${words.duration(statement.minutesInStore)}`,
          statement.absentDays > 0 && t("absentCount", { count: statement.absentDays }),
          words.caveats(statement),
        )}
      </AppText>
      <AppText variant="caption" muted>
        {t("kmNote", { basis: bases[statement.distanceBasis].toLowerCase() })}
        {amount && ` ${t("notPayroll")}`}
      </AppText>
    </>
  );
}

function Details({ statement }: { statement: PromoterStatement }) {
  const t = useTexts("statements");
  const navigation = useNavigation();
  const format = useFormat();
  const inOffice = useSession().user.role !== "promoter";
  const { earned } = useFigures(statement);
  const words = useEffortWords(statement);
  const { byDay, voidedTasks, promoterId } = statement;
  const [adjusting, own] = [true, false].map((is) =>
    byDay.filter(({ adjustment }) => adjustment === is),
  );
  const visitsOn = (date: string) =>
    inOffice
      ? () => navigation.navigate("VisitHistoryScreen", { promoterId, from: date, to: date })
      : undefined;

  return (
    <>
      {voidedTasks.length > 0 && (
        <ListGroup title={t("voidedTasks")}>
          {voidedTasks.map(({ visitId, templateId, task, storeName, date, note }) => (
            <ListRow
              key={visitId + templateId}
              title={task}
              subtitle={listed(format.day(date), storeName)}
              detail={`“${note}”`}
              onPress={
                inOffice ? () => navigation.navigate("VisitDetailScreen", { visitId }) : undefined
              }
            />
          ))}
        </ListGroup>
      )}
      {adjusting.length > 0 && (
        <ListGroup title={t("includedAdjustments")}>
          {adjusting.map((day) => (
            <ListRow
              key={day.date}
              title={format.day(day.date, "dated")}
              detail={words.change(day)}
              onPress={visitsOn(day.date)}
            />
          ))}
        </ListGroup>
      )}
      {own.length > 0 && (
        <ListGroup title={t("byDay")}>
          {own.map((day) => (
            <ListRow
              key={day.date}
              title={listed(format.day(day.date), day.days > 0 && earned(day))}
              detail={day.days > 0 ? listed(words.work(day), words.caveats(day)) : t("absentDay")}
              onPress={day.days > 0 ? visitsOn(day.date) : undefined}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export default function PromoterMonthScreen({
  route: { params },
}: ScreenProps<"PromoterMonthScreen">) {
  const t = useTexts("statements");
  const format = useFormat();
  const { user } = useSession();
  const query = usePromoterMonth(params.promoterId, params.month);
  const { data, dataUpdatedAt } = query;
  const figures = useFigures(data);
  const [editing, setEditing] = useState(false);

  return (
    <Screen
      narrow
      title={user.id === params.promoterId ? t("mine") : (data?.promoterName ?? t("statement"))}
      subtitle={
        data &&
        listed(
          figures.month(data.month),
          !data.closedAt && t("asOf", { when: format.dateTime(dataUpdatedAt) }),
        )
      }
      badge={data && <MonthPill state={data} />}
      onRefresh={query.refetch}
      menu={[
        user.role === "admin" &&
          data !== undefined && {
            label: t("rates.own"),
            icon: "cash-edit",
            onPress: () => setEditing(true),
          },
      ]}
    >
      <QueryView query={query}>
        {(statement) =>
          statement.byDay.length > 0 ? (
            <>
              <Totals statement={statement} />
              <Details statement={statement} />
            </>
          ) : (
            <EmptyState
              icon="receipt-text-outline"
              title={t("nothing")}
              message={t("nothingHint")}
            />
          )
        }
      </QueryView>
      {editing && data && (
        <RatesDialog
          of={{ id: data.promoterId, name: data.promoterName }}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
