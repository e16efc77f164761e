import { useCallback, useMemo } from "react";
import { shallowEqual } from "react-redux";
import { errorMessage } from "../services/api/errorMessage";
import type { StoreState } from "../store";
import { toast } from "../utils/toast";
import { useOutbox } from "./useOutbox";
import { useAppSelector } from "./useStore";

const readDocumentIds = ({ outbox }: StoreState) =>
  outbox.items.flatMap((item) =>
    item.kind === "change" && item.change.type === "read" ? item.change.documentId : [],
  );

/** Reading a document goes through the outbox, so it is recorded offline too. */
export function useDocumentReads() {
  const outbox = useOutbox();
  const ids = useAppSelector(readDocumentIds, shallowEqual);
  return {
    unsentReads: useMemo(() => new Set(ids), [ids]),
    markRead: useCallback(
      (documentId: string, title: string) =>
        outbox.markRead(documentId, title).catch((error) => toast.error(errorMessage(error))),
      [outbox],
    ),
  };
}
