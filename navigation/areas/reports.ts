import DashboardScreen from "../../screens/Dashboard/DashboardScreen";
import ExceptionsScreen from "../../screens/Exceptions/ExceptionsScreen";
import AnswerSummaryScreen from "../../screens/Reports/AnswerSummaryScreen";
import PhotoGalleryScreen from "../../screens/Reports/PhotoGalleryScreen";
import VisitDetailScreen from "../../screens/Reports/VisitDetailScreen";
import VisitHistoryScreen from "../../screens/Reports/VisitHistoryScreen";
import ReviewScreen from "../../screens/Review/ReviewScreen";
import type { Area } from "../area";

export const reports: Area = {
  screens: [
    { name: "DashboardScreen", component: DashboardScreen, path: "dashboard", access: "office" },
    {
      name: "ExceptionsScreen",
      component: ExceptionsScreen,
      path: "exceptions",
      access: "office",
      parent: "DashboardScreen",
    },
    { name: "VisitHistoryScreen", component: VisitHistoryScreen, path: "visits", access: "office" },
    {
      name: "VisitDetailScreen",
      component: VisitDetailScreen,
      path: "visits/:visitId",
      access: "office",
      parent: "VisitHistoryScreen",
    },
    {
      name: "AnswerSummaryScreen",
      component: AnswerSummaryScreen,
      path: "answers",
      access: "office",
      parent: "VisitHistoryScreen",
    },
    { name: "ReviewScreen", component: ReviewScreen, path: "review", access: "office" },
    { name: "PhotoGalleryScreen", component: PhotoGalleryScreen, path: "photos", access: "office" },
  ],
};
