import { createListeners } from "./listeners";

export interface Toast {
  id: number;
  tone: "success" | "info" | "error";
  text: string;
}

const toasts = createListeners<Toast>();
let shown = 0;

const show = (tone: Toast["tone"]) => (text: string) => toasts.tell({ id: ++shown, tone, text });

export const toast = { success: show("success"), info: show("info"), error: show("error") };
export const onToast = toasts.subscribe;
