import { createContext, use } from "react";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

/** Something to which the user and a colleague gave different values, all in words. */
export interface Clash {
  label: string;
  mine: string;
  theirs: string;
}

export const QuestionsContext = createContext({
  confirm: async (_: Question) => false,
  settle: async (_: Clash[]): Promise<boolean[] | undefined> => undefined,
});

/** Gives a function that asks in a dialog, and resolves to whether the user agreed. */
export const useConfirm = () => use(QuestionsContext).confirm;

/**
 * Gives a function that shows both values of each clash. It resolves to whether the user keeps
 * their own in each, or to nothing if they went back.
 */
export const useSettleClashes = () => use(QuestionsContext).settle;
