import { DAYS_CACHED_AHEAD } from "@shelftrail/domain/api/today";
import { daysBetween } from "@shelftrail/domain/rules/dates";
import { EmptyState, QueryView } from "../../../components";
import type { EmptyStateProps } from "../../../components/feedback/EmptyState";
import type { QueryState } from "../../../components/feedback/QueryView";
import { useIsOnline, useTexts } from "../../../hooks";

interface Props {
  date: string;
  today: string;
  /** Set when the plan is from an earlier day, and so cannot say that there is no route. */
  notSynced?: string;
  query: QueryState<unknown>;
}

export default function NoRoute({ date, today, notSynced, query }: Props) {
  const t = useTexts("field");
  const checkAgain = useIsOnline() && {
    label: t("today.checkAgain"),
    busy: query.fetchStatus === "fetching",
    onPress: query.refetch,
  };

  function why(): EmptyStateProps {
    if (notSynced)
      return {
        icon: "cloud-alert",
        tone: "waiting",
        title: notSynced,
        message: t("today.notSyncedHint"),
      };
    if (daysBetween(today, date) > DAYS_CACHED_AHEAD) {
      const message = t("today.tooFarAheadHint", { count: DAYS_CACHED_AHEAD });
      return { icon: "calendar-clock", title: t("today.tooFarAhead"), message };
    }
    const title = t(date === today ? "today.noRoute" : "today.noRouteThatDay");
    return { icon: "map-marker-path", title, message: t("today.noRouteHint") };
  }

  return (
    <QueryView query={query}>{() => <EmptyState {...why()} secondAction={checkAgain} />}</QueryView>
  );
}
