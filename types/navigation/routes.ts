export type RoutesParams = {
  RoutesScreen: undefined;
  RoutePlannerScreen: { routeId?: string; promoterId?: string; date?: string } | undefined;
};
