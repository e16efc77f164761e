import PinReviewScreen from "../../screens/Stores/PinReviewScreen";
import StoreEditorScreen from "../../screens/Stores/StoreEditorScreen";
import StoresScreen from "../../screens/Stores/StoresScreen";
import type { Area } from "../area";

export const stores: Area = {
  screens: [
    { name: "StoresScreen", component: StoresScreen, path: "stores", access: "office" },
    {
      name: "StoreEditorScreen",
      component: StoreEditorScreen,
      path: "stores/edit/:storeId?",
      access: "office",
      parent: "StoresScreen",
    },
    {
      name: "PinReviewScreen",
      component: PinReviewScreen,
      path: "stores/pins",
      access: "office",
      parent: "StoresScreen",
    },
  ],
};
