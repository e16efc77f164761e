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
  /** The total by which the promoters are narrowed. */
  only?: string;
  shown?: string;
  /** The ids of the promoters whose stops are shown, joined by commas. */
  open?: string;
};

export type ReportsParams = {
  DashboardScreen: DashboardParams | undefined;
  ExceptionsScreen: ExceptionParams | undefined;
  VisitDetailScreen: { visitId: string; photo?: string };
  VisitHistoryScreen: VisitFilterParams | undefined;
  AnswerSummaryScreen: VisitFilterParams | undefined;
  ReviewScreen: { team?: string; from?: string; to?: string } | undefined;
  PhotoGalleryScreen: VisitFilterParams | undefined;
};
