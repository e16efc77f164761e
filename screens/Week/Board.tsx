import { useNavigation } from "@react-navigation/native";
import type { BoardRow, getBoard } from "@shelftrail/domain/api/week";
import { workingTimeOf } from "@shelftrail/domain/api/workingTime";
import { addDays, daysOf, weekdayOf } from "@shelftrail/domain/rules/dates";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Avatar,
  Card,
  Column,
  PagedList,
  Row,
  UserPill,
  type TableColumn,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useSession, useTexts, useToday, type usePagedQuery } from "../../hooks";
import { useIsRoomy } from "../Routes/useIsRoomy";
import DayCell from "./DayCell";
import Legend from "./Legend";

interface Props {
  from: string;
  query: ReturnType<typeof usePagedQuery<typeof getBoard>>;
  filtered: boolean;
  /** Above the cards. */
  controls: ReactNode;
  header?: ReactNode;
  onOpenDay(row: BoardRow, date: string): void;
}

function Person({ row: { name, status, days, weeklyLimitMin } }: { row: BoardRow }) {
  const t = useTexts("week");
  const format = useFormat();
  const minutes = days.reduce((sum, day) => sum + day.plannedMin, 0);
  const { company } = useSession();
  const limit = workingTimeOf(company, { mealBreak: null, weeklyLimitMin }).weeklyLimitMin;
  const km = days.reduce((sum, day) => sum + day.plannedKm, 0);
  return (
    <Column gap={2} style={styles.person}>
      <AppText variant="small" bold numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="caption" muted>
        {days.length > 0 ? `${format.duration(minutes)} · ${format.km(km)}` : t("nothingPlanned")}
      </AppText>
      {limit !== null && minutes > limit && (
        <AppText variant="caption" bold tone="warning">
          {t("overLimit", { limit: format.duration(limit) })}
        </AppText>
      )}
      {status !== "active" && <UserPill status={status} />}
    </Column>
  );
}

/** Promoters by days: a grid where seven columns fit, and a card for each promoter where they don't. */
export default function Board({ from, header, onOpenDay, ...list }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const roomy = useIsRoomy();
  const { user, company } = useSession();
  const days = daysOf(from, addDays(from, 6));

  function titleOf(date: string) {
    const note = company.holidays.includes(date)
      ? t("holiday")
      : date === today && t("common:today");
    const title = `${format.weekday(weekdayOf(date), "short")} ${Number(date.slice(8))}`;
    return note ? `${title} · ${note}` : title;
  }

  const columns: TableColumn<BoardRow>[] = [
    { title: t("common:role.promoter"), flex: 1.4, render: (row) => <Person row={row} /> },
    ...days.map((date) => ({
      title: titleOf(date),
      render: (row: BoardRow) => (
        <DayCell row={row} date={date} today={today} onPress={onOpenDay} />
      ),
    })),
  ];

  return (
    <PagedList
      {...list}
      keyOf={({ id }) => id}
      columns={roomy ? columns : undefined}
      header={
        !roomy && (
          <>
            {header}
            <Legend rows={list.query.items} />
          </>
        )
      }
      empty={{
        icon: "calendar-week",
        title: t("noPromoters.title"),
        message: t("noPromoters.message"),
        action: user.role === "admin" && {
          label: t("noPromoters.invite"),
          icon: "account-plus-outline",
          onPress: () => navigation.navigate("InviteScreen"),
        },
      }}
      renderCard={(row) => (
        <Card gap={spacing.sm} style={styles.card}>
          <Row>
            <Avatar name={row.name} url={row.photoUrl} size={36} />
            <Person row={row} />
          </Row>
          <Row gap={2}>
            {days.map((date) => (
              <DayCell key={date} small row={row} date={date} today={today} onPress={onOpenDay} />
            ))}
          </Row>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: 8 }, person: { flexShrink: 1 } });
