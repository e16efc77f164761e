import RoutePlannerScreen from "../../screens/Routes/RoutePlannerScreen";
import RoutesScreen from "../../screens/Routes/RoutesScreen";
import type { Area } from "../area";

export const routes: Area = {
  screens: [
    { name: "RoutesScreen", component: RoutesScreen, path: "routes", access: "office" },
    {
      name: "RoutePlannerScreen",
      component: RoutePlannerScreen,
      path: "routes/plan/:routeId?",
      access: "office",
      parent: "RoutesScreen",
    },
  ],
};
