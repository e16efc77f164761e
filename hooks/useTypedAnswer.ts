import type { Step } from "@shelftrail/domain/api/templates";
import type { AnswerValue } from "@shelftrail/domain/api/visits";
import type { Language } from "@shelftrail/domain/language";
import { typedNumber } from "@shelftrail/domain/rules/numbers";
import { readTyped } from "@shelftrail/domain/rules/steps";
import { useState } from "react";
import { errorMessage } from "../services/api/errorMessage";
import { useLanguage } from "./useTexts";

export interface Typing {
  /** What was in the field when it was last seen. */
  draft?: string;
  onType?(text: string): unknown;
  /** Gives false when the answer could not be saved, and the text then stays as it was typed. */
  onLeave(value: AnswerValue, text: string): unknown;
}

function reading(step: Step, text: string, language: Language) {
  try {
    return { value: readTyped(step, text, language), error: undefined };
  } catch (problem) {
    return { value: null, error: errorMessage(problem) };
  }
}

/** A number or text field that becomes an answer when it is left. `value` is what it holds now. */
export function useTypedAnswer(step: Step, saved: AnswerValue, { draft, onType, onLeave }: Typing) {
  const language = useLanguage();
  const [text, setText] = useState(draft);
  const [editing, setEditing] = useState(false);
  const { value, error } =
    text === undefined ? { value: saved, error: undefined } : reading(step, text, language);

  const field = {
    value: text ?? (typeof saved === "number" ? typedNumber(saved, language) : String(saved ?? "")),
    onChange(next: string) {
      setText(next);
      setEditing(true);
      onType?.(next);
    },
    async onBlur() {
      setEditing(false);
      if (text === undefined || error || (await onLeave(value, text)) === false) return;
      setText((latest) => (latest === text ? undefined : latest));
    },
  };
  return { field, value, error, editing, unsaved: error !== undefined || value !== saved };
}
