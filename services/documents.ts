import { listDocuments, type CompanyDocument } from "@shelftrail/domain/api/documents";
import { mediaIdOf } from "@shelftrail/domain/api/media";
import { queryOptions } from "@tanstack/react-query";
import type { Services } from ".";
import { allItems } from "./api/pages";
import { KEPT_NOW, type OnProgress } from "./keptFiles";

const KEPT_PREFIX = "document-";

/** With an extension, by which iOS knows how to show it. */
export const keptNameOf = ({ fileUrl, mime }: CompanyDocument) =>
  `${KEPT_PREFIX}${mediaIdOf(fileUrl)}.${mime.split("/")[1]}`;

export const fileOf = (document: CompanyDocument) => ({
  url: document.fileUrl,
  name: keptNameOf(document),
});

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
  queryOptions({ queryKey: KEPT_NOW, queryFn: keptFiles.names, networkMode: "always" });

/** The local URI of a document's file. Downloading is not reading. */
export async function keepDocument(
  services: Services,
  document: CompanyDocument,
  onProgress?: OnProgress,
) {
  const uri = await services.keptFiles.keep(fileOf(document), onProgress);
  void services.queries.client.invalidateQueries(keptNamesQuery(services));
  return uri;
}

export const discardOtherDocuments = (
  { keptFiles }: Services,
  documents: readonly CompanyDocument[],
) => keptFiles.keepOnly(KEPT_PREFIX, documents.map(keptNameOf));
