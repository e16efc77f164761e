import type { StepRef } from "@shelftrail/domain/rules/steps";
import { useState } from "react";
import { useLanguage } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import type { StopBasis } from "../../../services/outbox/stop";
import { entry as entrySchema, type Entry } from "./entry";

/** The product whose details are being typed. Each keystroke is kept as the step's draft, and so outlasts a kill. */
export function useEntry(stop: StopBasis, step: StepRef) {
  const outbox = useOutbox();
  const language = useLanguage();
  const [entry, setEntry] = useState<Partial<Entry> | undefined>(
    () => entrySchema.safeParse(JSON.parse(outbox.typedIn(stop, step) || "null")).data,
  );

  return {
    entry,
    setEntry,
    type(texts: Entry["texts"]) {
      setEntry({ ...entry, texts });
      return outbox.type(stop, step, JSON.stringify({ ...entry, texts }), language);
    },
    async dropDraft() {
      if (entry?.texts || outbox.typedIn(stop, step) !== undefined)
        await Promise.all([outbox.type(stop, step, "", language), outbox.finishTyping(stop, step)]);
    },
  };
}
