import type { CompanyDocument } from "@shelftrail/domain/api/documents";
import { shallowEqual } from "react-redux";
import { errorMessage } from "../services/api/errorMessage";
import type { StoreState } from "../store";
import { toast } from "../utils/toast";
import { useOutbox } from "./useOutbox";
import { useAppSelector } from "./useStore";

const unsentReads = ({ outbox }: StoreState) =>
  outbox.items.flatMap((item) =>
    item.kind === "change" && item.change.type === "read" ? item.change : [],
  );

/** Reading a document goes through the outbox, so it is recorded offline too. A read is of one file. */
export function useDocumentReads() {
  const outbox = useOutbox();
  const reads = useAppSelector(unsentReads, shallowEqual);
  return {
    sending: reads.length > 0,
    hasUnsentRead: ({ id, fileUrl }: CompanyDocument) =>
      reads.some((read) => read.documentId === id && (read.fileUrl ?? fileUrl) === fileUrl),
    /** Gives whether it was stored. */
    markRead: ({ id, title, fileUrl }: CompanyDocument) =>
      outbox.markRead(id, title, fileUrl).then(
        () => true,
        (error) => {
          toast.error(errorMessage(error));
          return false;
        },
      ),
  };
}
