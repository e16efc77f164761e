import TemplateEditorScreen from "../../screens/Templates/TemplateEditorScreen";
import TemplatesScreen from "../../screens/Templates/TemplatesScreen";
import type { Area } from "../area";

export const templates: Area = {
  screens: [
    { name: "TemplatesScreen", component: TemplatesScreen, path: "templates", access: "office" },
    {
      name: "TemplateEditorScreen",
      component: TemplateEditorScreen,
      path: "templates/edit/:templateId?",
      access: "office",
      parent: "TemplatesScreen",
    },
  ],
};
