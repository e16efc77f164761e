export type RoutesParams = {
  RoutesScreen: { date?: string; team?: string } | undefined;
  RoutePlannerScreen: { routeId?: string; promoterId?: string; date?: string } | undefined;
};
