import { useNavigation, useRoute } from "@react-navigation/native";
import type { RouteProgress } from "@shelftrail/domain/api/dashboard";
import type { ScreenProps } from "../../types/navigation";

export const SHOWN_AT_ONCE = 15;

type Dashboard = ScreenProps<"DashboardScreen">;

/** How the list of promoters is narrowed and opened. It lives in the address, so that a reload keeps it. */
export function usePromoterView(routes: readonly RouteProgress[]) {
  const { setParams } = useNavigation<Dashboard["navigation"]>();
  const { params } = useRoute<Dashboard["route"]>();
  const onlySilent = params?.silent === "true";
  const shown = Math.max(SHOWN_AT_ONCE, Number(params?.shown) || 0);
  const isOpen = (routeId: string) => params?.open?.includes(routeId) ?? false;

  return {
    search: String(params?.q ?? ""),
    setSearch: (text: string) => setParams({ q: text || undefined }),
    onlySilent,
    toggleSilent: () => setParams({ silent: onlySilent ? undefined : "true" }),
    shown,
    showMore: () => setParams({ shown: String(shown + 2 * SHOWN_AT_ONCE) }),
    isOpen,
    toggleOpen(toggledId: string) {
      const ids = routes.map(({ routeId }) => routeId);
      const open = ids.filter((id) => (id === toggledId ? !isOpen(id) : isOpen(id)));
      setParams({ open: open.join(",") || undefined });
    },
  };
}
