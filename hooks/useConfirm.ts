import { createContext, use } from "react";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const ConfirmContext = createContext(async (_: Question) => false);

/** Gives a function that asks in a dialog, and resolves to whether the user agreed. */
export const useConfirm = () => use(ConfirmContext);
