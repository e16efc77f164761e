import { useNavigation } from "@react-navigation/native";
import type { PromoterStatement } from "@shelftrail/domain/api/statements";
import { Note, Row, StatTile } from "../../components";
import { useFormat, useSession, useTexts } from "../../hooks";
import { useUnsent } from "../../hooks/useUnsent";
import MyMonthRow from "../Statements/MyMonthRow";
import { usePromoterMonth } from "../Statements/usePromoterMonth";
import type { MyVisit } from "./useMyVisits";

/** "124h05", which fits a third of a phone's width. */
const hoursOf = (minutes: number) =>
  `${Math.floor(minutes / 60)}h${String(minutes % 60).padStart(2, "0")}`;

function totalsOf(visits: MyVisit[]) {
  const done = visits.filter(({ status }) => status === "done");
  return {
    done: done.length,
    notDone: visits.filter(({ status }) => status === "skipped" || status === "missed").length,
    minutes: visits.reduce((sum, visit) => sum + (visit.minutesInStore ?? 0), 0),
    untimed: done.filter(({ minutesInStore }) => minutesInStore === null).length,
    voided: visits.flatMap(({ rulings }) => rulings).filter(({ kind }) => kind === "voided").length,
  };
}

/** A closed statement stays as it was, while the month's visits can still change. */
const hasChangedSince = (closed: PromoterStatement, now: ReturnType<typeof totalsOf>) =>
  now.done !== closed.visitsDone - (closed.adjustments?.visitsDone ?? 0) ||
  now.minutes !== closed.minutesInStore - (closed.adjustments?.minutesInStore ?? 0) ||
  now.voided !== closed.voidedTasks.filter(({ date }) => date.startsWith(closed.month)).length;

/** The totals of a promoter's `YYYY-MM`, its statement, and why the two may differ. */
export default function MonthSummary({ month, visits }: { month: string; visits: MyVisit[] }) {
  const t = useTexts("field");
  const format = useFormat();
  const navigation = useNavigation();
  const unsent = useUnsent().total;
  const statement = usePromoterMonth(useSession().user.id, month).data;
  const totals = totalsOf(visits);
  const { done, notDone, minutes, untimed, voided } = totals;

  return (
    <>
      {visits.length > 0 && (
        <Row wrap>
          <StatTile compact tone="success" label={t("history.done")} value={done} />
          <StatTile
            compact
            label={t("history.inStore")}
            value={minutes < 60 ? format.duration(minutes) : hoursOf(minutes)}
          />
          <StatTile
            compact
            tone={notDone > 0 ? "warning" : undefined}
            label={t("history.notDone")}
            value={notDone}
          />
        </Row>
      )}
      <MyMonthRow month={month} />
      {visits.length > 0 && statement?.closedAt && hasChangedSince(statement, totals) && (
        <Note message={t("history.afterClosing")} />
      )}
      {statement?.adjustments && <Note message={t("history.adjusted")} />}
      {untimed > 0 && <Note message={t("history.untimed", { count: untimed })} />}
      {voided > 0 && <Note tone="warning" message={t("history.voided", { count: voided })} />}
      {unsent > 0 && (
        <Note
          tone="waiting"
          message={t("history.unsent", { count: unsent })}
          action={{
            label: t("unsent.review"),
            onPress: () => navigation.navigate("UnsentWorkScreen"),
          }}
        />
      )}
    </>
  );
}
