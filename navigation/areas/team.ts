import CompanySettingsScreen from "../../screens/Team/CompanySettingsScreen";
import InviteScreen from "../../screens/Team/InviteScreen";
import LogScreen from "../../screens/Team/LogScreen";
import MemberScreen from "../../screens/Team/MemberScreen";
import TeamScreen from "../../screens/Team/TeamScreen";
import type { Area } from "../area";

const parent = "TeamScreen";

export const team: Area = {
  screens: [
    { name: "TeamScreen", component: TeamScreen, path: "team", access: "office" },
    { name: "InviteScreen", component: InviteScreen, path: "team/invite", access: "admin", parent },
    { name: "LogScreen", component: LogScreen, path: "team/log", access: "admin", parent },
    {
      name: "MemberScreen",
      component: MemberScreen,
      path: "team/:userId",
      access: "office",
      parent,
    },
    {
      name: "CompanySettingsScreen",
      component: CompanySettingsScreen,
      path: "company",
      access: "admin",
    },
  ],
};
