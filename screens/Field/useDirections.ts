import { toast, type Action } from "../../components";
import { useTexts } from "../../hooks";
import { openDirections } from "../../services/directions";
import type { ShownStore } from "../../services/outbox/format";

export function useDirections(store: ShownStore): Action {
  const t = useTexts("field");
  return {
    label: t("navigate"),
    icon: "navigation-variant-outline",
    onPress: () => openDirections(store).catch(() => toast.error(t("noMapsApp"))),
  };
}
