import AddVisitScreen from "../../screens/Field/AddVisitScreen";
import FieldCompanion from "../../screens/Field/FieldCompanion";
import MyVisitsScreen from "../../screens/Field/MyVisitsScreen";
import ShelfScreen from "../../screens/Field/ShelfScreen";
import TaskScreen from "../../screens/Field/TaskScreen";
import TodayScreen from "../../screens/Field/TodayScreen";
import UnsentWorkScreen from "../../screens/Field/UnsentWorkScreen";
import VisitScreen from "../../screens/Field/VisitScreen";
import type { Area } from "../area";

export const field: Area = {
  screens: [
    { name: "TodayScreen", component: TodayScreen, path: "today", access: "promoter" },
    { name: "VisitScreen", component: VisitScreen, path: "visit/:visitId", access: "promoter" },
    {
      name: "TaskScreen",
      component: TaskScreen,
      path: "visit/:visitId/task/:templateId",
      access: "promoter",
    },
    {
      name: "ShelfScreen",
      component: ShelfScreen,
      path: "visit/:visitId/task/:templateId/products/:stepId",
      access: "promoter",
    },
    { name: "AddVisitScreen", component: AddVisitScreen, path: "add-visit", access: "promoter" },
    { name: "UnsentWorkScreen", component: UnsentWorkScreen, path: "unsent", access: "promoter" },
    { name: "MyVisitsScreen", component: MyVisitsScreen, path: "my-visits", access: "promoter" },
  ],
  companions: [{ component: FieldCompanion, access: "promoter" }],
};
