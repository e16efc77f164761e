import SheetImportScreen from "../../screens/Imports/SheetImportScreen";
import type { ScreenName } from "../../types/navigation";
import type { Area } from "../area";

const PARENTS = new Map<unknown, ScreenName>([
  ["team", "TeamScreen"],
  ["schedules", "SchedulesScreen"],
  ["contracts", "BrandsScreen"],
  ["products", "BrandsScreen"],
]);

export const imports: Area = {
  screens: [
    {
      name: "SheetImportScreen",
      component: SheetImportScreen,
      path: "import/:kind",
      access: "office",
      parent: ({ kind }) => PARENTS.get(kind) ?? "StoresScreen",
    },
  ],
};
