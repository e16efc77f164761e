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
  DashboardScreen: undefined;
  VisitDetailScreen: { visitId: string };
  VisitHistoryScreen: VisitFilterParams | undefined;
  PhotoGalleryScreen: VisitFilterParams | undefined;
};
