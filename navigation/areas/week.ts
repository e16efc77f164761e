import AbsenceScreen from "../../screens/Week/AbsenceScreen";
import ScheduleEditorScreen from "../../screens/Week/ScheduleEditorScreen";
import SchedulesScreen from "../../screens/Week/SchedulesScreen";
import WeekBoardScreen from "../../screens/Week/WeekBoardScreen";
import type { Area } from "../area";

export const week: Area = {
  screens: [
    { name: "WeekBoardScreen", component: WeekBoardScreen, path: "week", access: "office" },
    { name: "SchedulesScreen", component: SchedulesScreen, path: "schedules", access: "office" },
    {
      name: "ScheduleEditorScreen",
      component: ScheduleEditorScreen,
      path: "schedules/edit/:scheduleId?",
      access: "office",
      parent: "SchedulesScreen",
    },
    {
      name: "AbsenceScreen",
      component: AbsenceScreen,
      path: "absence",
      access: "office",
      parent: "WeekBoardScreen",
    },
  ],
};
