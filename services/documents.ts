import { listDocuments, type CompanyDocument } from "@shelftrail/domain/api/documents";
import { mediaIdOf } from "@shelftrail/domain/api/media";
import { queryOptions } from "@tanstack/react-query";
import type { Services } from ".";
import { allItems } from "./api/pages";
import type { OnProgress } from "./keptFiles";

const KEPT_PREFIX = "document-";

/** With an extension, by which iOS knows how to show it. */
export const keptNameOf = ({ fileUrl, mime }: CompanyDocument) =>
  `${KEPT_PREFIX}${mediaIdOf(fileUrl)}.${mime.split("/")[1]}`;

/** A promoter's whole list, which stays on the device. */
export const myDocumentsQuery = ({ api }: Services) =>
  queryOptions({
    queryKey: [listDocuments.path, "mine"],
    queryFn: () =>
      allItems<CompanyDocument>((cursor) => api.call(listDocuments, { query: { cursor } })),
    meta: { persist: true },
    gcTime: Infinity,
  });

export const keptNamesQuery = ({ keptFiles }: Services) =>
  queryOptions({ queryKey: ["kept names"], queryFn: keptFiles.names, networkMode: "always" });

/** The local URI of a document's file. Downloading is not reading. */
export async function keepDocument(
  services: Services,
  document: CompanyDocument,
  onProgress?: OnProgress,
) {
  const uri = await services.keptFiles.keep(document.fileUrl, keptNameOf(document), onProgress);
  void services.queries.client.invalidateQueries(keptNamesQuery(services));
  return uri;
}

export function discardOtherDocuments(
  { keptFiles }: Services,
  documents: readonly CompanyDocument[],
) {
  const wanted = new Set(documents.map(keptNameOf));
  return keptFiles.discard((name) => name.startsWith(KEPT_PREFIX) && !wanted.has(name));
}

/** Drops the files of documents that have left a promoter's list, and fetches those for the door. */
export async function stockDocuments(services: Services, documents: readonly CompanyDocument[]) {
  // What fails now is tried again when the list is next fetched.
  await Promise.allSettled([discardOtherDocuments(services, documents)]);
  for (const document of documents) {
    if (document.neededAtDoor) await Promise.allSettled([keepDocument(services, document)]);
  }
}
