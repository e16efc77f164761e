import { useNavigation } from "@react-navigation/native";
import type { Action } from "../../components";
import { useTexts } from "../../hooks";

export function useRouteSheetImport(): Action {
  const t = useTexts("imports");
  const navigation = useNavigation();
  return {
    label: t("schedules.title"),
    icon: "file-upload-outline",
    onPress: () => navigation.navigate("SheetImportScreen", { kind: "schedules" }),
  };
}
