import { useNavigation, useRoute } from "@react-navigation/native";
import type { PromoterDay } from "@shelftrail/domain/api/dashboard";
import { hasStarted } from "@shelftrail/domain/rules/attention";
import type { ScreenProps } from "../../types/navigation";

export const SHOWN_AT_ONCE = 15;

/** What a promoter's day adds to each of the Dashboard's totals. */
export const TOTALS = [
  { key: "done", tone: "success", of: (day: PromoterDay) => day.done },
  { key: "checked_in", tone: "info", of: (day: PromoterDay) => day.inProgress },
  { key: "pending", tone: "neutral", of: (day: PromoterDay) => day.pending },
  { key: "skipped", tone: "warning", of: (day: PromoterDay) => day.skipped },
  { key: "missed", tone: "error", of: (day: PromoterDay) => day.missed },
  {
    key: "off_plan",
    tone: "waiting",
    of: (day: PromoterDay) => day.offPlanDone + day.offPlanInProgress,
  },
  { key: "not_started", tone: "neutral", of: (day: PromoterDay) => (hasStarted(day) ? 0 : 1) },
] as const;
export type Total = (typeof TOTALS)[number];

type Dashboard = ScreenProps<"DashboardScreen">;

/** How the list of promoters is narrowed and opened. It lives in the address, so that a reload keeps it. */
export function usePromoterView(days: readonly PromoterDay[]) {
  const { setParams } = useNavigation<Dashboard["navigation"]>();
  const { params } = useRoute<Dashboard["route"]>();
  const only = TOTALS.find(({ key }) => key === params?.only);
  const shown = Math.max(SHOWN_AT_ONCE, Number(params?.shown) || 0);
  const isOpen = (promoterId: string) => params?.open?.includes(promoterId) ?? false;

  return {
    search: String(params?.q ?? ""),
    setSearch: (text: string) => setParams({ q: text || undefined }),
    only,
    toggleOnly: (key: Total["key"]) => setParams({ only: key === only?.key ? undefined : key }),
    shown,
    showMore: () => setParams({ shown: String(shown + 2 * SHOWN_AT_ONCE) }),
    isOpen,
    toggleOpen(toggledId: string) {
      const ids = days.map(({ promoterId }) => promoterId);
      const open = ids.filter((id) => (id === toggledId ? !isOpen(id) : isOpen(id)));
      setParams({ open: open.join(",") || undefined });
    },
  };
}
