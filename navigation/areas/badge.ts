import BadgeCheckScreen from "../../screens/Badge/BadgeCheckScreen";
import BadgeKeeper from "../../screens/Badge/BadgeKeeper";
import BadgeScreen from "../../screens/Badge/BadgeScreen";
import type { Area } from "../area";

export const badge: Area = {
  screens: [
    { name: "BadgeScreen", component: BadgeScreen, path: "badge", access: "member" },
    {
      name: "BadgeCheckScreen",
      component: BadgeCheckScreen,
      path: "badge-check",
      access: "member",
    },
  ],
  companions: [{ component: BadgeKeeper, access: "promoter" }],
};
