import TeamPlannerScreen from "../../screens/Proposals/TeamPlannerScreen";
import type { Area } from "../area";

export const proposals: Area = {
  screens: [
    {
      name: "TeamPlannerScreen",
      component: TeamPlannerScreen,
      path: "team-planner/:proposalId?",
      access: "office",
    },
  ],
};
