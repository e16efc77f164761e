/** How the Dashboard keeps itself current while it is on screen. */
export const KEPT_CURRENT = { refetchInterval: 10_000, staleTime: 0 };
