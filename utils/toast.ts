import { AccessibilityInfo } from "react-native";
import { createListeners } from "./listeners";

const BASE_MS = 3000;
const MS_PER_LETTER = 45;

export interface ToastMessage {
  type: "success" | "info" | "error";
  text1: string;
  visibilityTime: number;
}

const { subscribe, tell } = createListeners<ToastMessage>();
export const onToast = subscribe;

const show = (type: ToastMessage["type"]) => (text: string) => {
  tell({ type, text1: text, visibilityTime: BASE_MS + text.length * MS_PER_LETTER });
  AccessibilityInfo.announceForAccessibility(text);
};

export const toast = { success: show("success"), info: show("info"), error: show("error") };
