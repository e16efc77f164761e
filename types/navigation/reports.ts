export type VisitFilterParams = {
  from?: string;
  to?: string;
  promoterId?: string;
  storeId?: string;
  chain?: string;
  brand?: string;
  status?: string;
};

export type ReportsParams = {
  DashboardScreen: { date?: string; team?: string } | undefined;
  ExceptionsScreen: { state?: string; kind?: string; team?: string } | undefined;
  VisitDetailScreen: { visitId: string };
  VisitHistoryScreen: VisitFilterParams | undefined;
  PhotoGalleryScreen: VisitFilterParams | undefined;
};
