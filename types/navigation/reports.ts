export type VisitFilterParams = {
  from?: string;
  to?: string;
  promoterId?: string;
  storeId?: string;
  chain?: string;
  brand?: string;
  status?: string;
};

export type ExceptionParams = {
  state?: string;
  kind?: string;
  team?: string;
  days?: string;
  promoterId?: string;
  storeId?: string;
};

type DashboardParams = {
  date?: string;
  team?: string;
  q?: string;
  silent?: string;
  shown?: string;
  /** The ids of the routes whose stops are shown, joined by commas. */
  open?: string;
};

export type ReportsParams = {
  DashboardScreen: DashboardParams | undefined;
  ExceptionsScreen: ExceptionParams | undefined;
  VisitDetailScreen: { visitId: string };
  VisitHistoryScreen: VisitFilterParams | undefined;
  PhotoGalleryScreen: VisitFilterParams | undefined;
};
