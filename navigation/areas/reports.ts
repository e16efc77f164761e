import DashboardScreen from "../../screens/Dashboard/DashboardScreen";
import ExceptionsScreen from "../../screens/Exceptions/ExceptionsScreen";
import PhotoGalleryScreen from "../../screens/Reports/PhotoGalleryScreen";
import VisitDetailScreen from "../../screens/Reports/VisitDetailScreen";
import VisitHistoryScreen from "../../screens/Reports/VisitHistoryScreen";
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
    { name: "PhotoGalleryScreen", component: PhotoGalleryScreen, path: "photos", access: "office" },
  ],
};
