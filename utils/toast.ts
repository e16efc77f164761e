import { AccessibilityInfo } from "react-native";
import { Toast } from "toastify-react-native";

const BASE_MS = 3000;
const MS_PER_LETTER = 45;

const show = (type: "success" | "info" | "error") => (text: string) => {
  Toast.show({ type, text1: text, visibilityTime: BASE_MS + text.length * MS_PER_LETTER });
  AccessibilityInfo.announceForAccessibility(text);
};

export const toast = { success: show("success"), info: show("info"), error: show("error") };
