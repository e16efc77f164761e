import type { ListedProduct } from "@shelftrail/domain/api/products";
import type { StepRef } from "@shelftrail/domain/rules/steps";
import { useEffect, useEffectEvent, useState } from "react";
import { useLanguage } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import type { StopBasis } from "../../../services/outbox/stop";
import { entry as entrySchema, type Entry } from "./entry";

/** The product whose details are being typed. Each keystroke is kept as the step's draft, and so outlasts a kill. */
export function useEntry(stop: StopBasis, step: StepRef, products: readonly ListedProduct[]) {
  const outbox = useOutbox();
  const language = useLanguage();
  const [entry, setEntry] = useState<Partial<Entry> | undefined>(
    () => entrySchema.safeParse(JSON.parse(outbox.typedIn(stop, step) || "null")).data,
  );
  const edited = entry && products.find(({ id }) => id === entry.productId);

  function type(texts: Entry["texts"]) {
    setEntry({ ...entry, texts });
    return outbox.type(stop, step, JSON.stringify({ ...entry, texts }), language);
  }

  async function dropDraft() {
    if (entry?.texts)
      await Promise.all([outbox.type(stop, step, "", language), outbox.finishTyping(stop, step)]);
  }

  // A draft stops the check-out, and that of a product which has left the list cannot be finished.
  const isOrphan = entry !== undefined && !edited;
  const dropOrphan = useEffectEvent(() => Promise.allSettled([dropDraft()]));
  useEffect(() => {
    if (isOrphan) void dropOrphan();
  }, [isOrphan]);

  return { edited, typed: entry?.texts, setEntry, type, dropDraft };
}
