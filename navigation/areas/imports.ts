import SheetImportScreen from "../../screens/Imports/SheetImportScreen";
import type { Area } from "../area";

export const imports: Area = {
  screens: [
    {
      name: "SheetImportScreen",
      component: SheetImportScreen,
      path: "import/:kind",
      access: "office",
      parent: ({ kind }) => (kind === "team" ? "TeamScreen" : "StoresScreen"),
    },
  ],
};
