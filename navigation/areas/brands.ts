import BrandScreen from "../../screens/Brands/BrandScreen";
import BrandsScreen from "../../screens/Brands/BrandsScreen";
import FindingsScreen from "../../screens/Findings/FindingsScreen";
import type { Area } from "../area";

export const brands: Area = {
  screens: [
    { name: "BrandsScreen", component: BrandsScreen, path: "brands", access: "office" },
    {
      name: "BrandScreen",
      component: BrandScreen,
      path: "brands/:brandId",
      access: "office",
      parent: "BrandsScreen",
    },
    { name: "FindingsScreen", component: FindingsScreen, path: "findings", access: "office" },
  ],
};
