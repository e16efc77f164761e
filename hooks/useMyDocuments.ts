import { hasExpired } from "@shelftrail/domain/rules/documents";
import { useQuery } from "@tanstack/react-query";
import { keptNameOf, keptNamesQuery, myDocumentsQuery } from "../services/documents";
import { useDocumentReads } from "./useDocumentReads";
import { useToday } from "./useFormat";
import { useIsShown } from "./useIsShown";
import { useServices } from "./useServices";

export type MyDocument = ReturnType<typeof useMyDocuments>["documents"][number];

/** What a promoter may open today, also with no signal. `kept` says that the file is on the device. */
export function useMyDocuments() {
  const services = useServices();
  const today = useToday();
  const { hasUnsentRead } = useDocumentReads();
  const query = useQuery({ ...myDocumentsQuery(services), subscribed: useIsShown() });
  const keptNames = new Set(useQuery(keptNamesQuery(services)).data);
  const documents = (query.data ?? [])
    .filter((document) => !hasExpired(document, today))
    .map((document) => ({
      ...document,
      unread: !document.readAt && !hasUnsentRead(document),
      kept: keptNames.has(keptNameOf(document)),
    }));
  return { query, documents };
}
