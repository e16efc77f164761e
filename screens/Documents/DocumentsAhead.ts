import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "../../hooks";
import { useDocumentReads } from "../../hooks/useDocumentReads";
import { useKeptAhead } from "../../hooks/useKeptFile";
import { discardOtherDocuments, fileOf, myDocumentsQuery } from "../../services/documents";
import { fetchPdfScriptsAhead } from "./pdf/scripts";

/** Keeps a promoter's list, and the files that are needed at the door, ready for when there is no signal. */
export default function DocumentsAhead() {
  const services = useServices();
  const { data, dataUpdatedAt } = useQuery(myDocumentsQuery(services));
  const forTheDoor = data?.filter(({ neededAtDoor }) => neededAtDoor) ?? [];
  useKeptAhead(forTheDoor.map(fileOf), (file) => services.keptFiles.keep(file));
  useEffect(() => {
    if (data) void Promise.allSettled([discardOtherDocuments(services, data)]);
    if (data?.some(({ mime }) => mime === "application/pdf")) fetchPdfScriptsAhead();
  }, [services, data, dataUpdatedAt]);

  // A list that was fetched while a read was on its way does not have that read yet.
  const { sending } = useDocumentReads();
  useEffect(() => {
    if (sending)
      return () => void services.queries.client.invalidateQueries(myDocumentsQuery(services));
  }, [services, sending]);
  return null;
}
