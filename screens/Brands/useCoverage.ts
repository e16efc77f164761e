import { useNavigation } from "@react-navigation/native";
import { listContracts } from "@shelftrail/domain/api/contracts";
import { getCoverageTotals } from "@shelftrail/domain/api/coverage";
import { day } from "@shelftrail/domain/api/fields";
import { addDays } from "@shelftrail/domain/rules/dates";
import { monthOf, weekOf, type DayRange } from "@shelftrail/domain/rules/periods";
import { holdsDay, laterOf } from "@shelftrail/domain/rules/repeating";
import type { Action } from "../../components";
import { useApiQuery, useTexts, useToday } from "../../hooks";
import { filterOf, type TabProps } from "./page";
import { useUnplanned } from "./useUnplanned";

/** This week, unless the contract starts later, or is counted by the month. */
function useFirstView(brand: TabProps["brand"]) {
  const today = useToday();
  const lines = useApiQuery(listContracts, { query: filterOf(brand) }).data?.items ?? [];
  const now = useApiQuery(getCoverageTotals, { query: { ...weekOf(today), ...filterOf(brand) } });
  const [start = today] = lines
    .flatMap(({ startsOn }) => (startsOn > today ? startsOn : []))
    .sort();
  return {
    date: now.data?.lines === 0 ? start : today,
    by: lines.length > 0 && lines.every(({ per }) => per === "month") ? "month" : "week",
  };
}

/** The week or month in view, its totals, and the ways into the team planner. */
export function useCoverage({ brand, params }: TabProps) {
  const t = useTexts("brands");
  const navigation = useNavigation();
  const today = useToday();
  const first = useFirstView(brand);
  const date = day.safeParse(params.date).data ?? first.date;
  const by = (params.by ?? first.by) === "month" ? "month" : "week";
  const range = { week: weekOf, month: monthOf }[by](date);
  const nextWeek = weekOf(addDays(today, 7));
  const looksAhead = by === "week" && holdsDay(range, today);
  const totals = useApiQuery(getCoverageTotals, { query: { ...range, ...filterOf(brand) } });
  const ahead = useUnplanned({ ...nextWeek, ...filterOf(brand) }, looksAhead);

  const planning = (label: string, { from, to }: DayRange): Action => ({
    label,
    icon: "auto-fix",
    onPress: () =>
      navigation.navigate("TeamPlannerScreen", {
        contracts: true,
        from: laterOf(from, today),
        to,
        ...filterOf(brand),
      }),
  });
  const plannable = range.to >= today && Boolean(totals.data?.lines);

  return {
    by,
    range,
    totals,
    plan: plannable && planning(t("coverage.plan"), range),
    missingNextWeek: ahead.missing,
    planNextWeek: planning(t("coverage.planNext"), nextWeek),
  };
}

export type Coverage = ReturnType<typeof useCoverage>;
