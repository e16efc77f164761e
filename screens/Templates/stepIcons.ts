import type { StepType } from "@shelftrail/domain/api/templates";
import type { IconName } from "../../components";

export const STEP_ICONS: Record<StepType, IconName> = {
  checkbox: "checkbox-marked-outline",
  number: "numeric",
  text: "text",
  photo: "camera-outline",
  choice: "radiobox-marked",
  choices: "format-list-checks",
  date: "calendar-outline",
  signature: "draw",
  products: "barcode",
};
