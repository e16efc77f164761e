import { getDocument } from "@shelftrail/domain/api/documents";
import { Awaited, EmptyState, Screen } from "../../components";
import { useApiQuery, useServices, useSession, useTexts } from "../../hooks";
import { useDocumentReads } from "../../hooks/useDocumentReads";
import { useMyDocuments } from "../../hooks/useMyDocuments";
import { discardOtherDocuments, myDocumentsQuery } from "../../services/documents";
import type { ScreenProps } from "../../types/navigation";
import DocumentContent from "./DocumentContent";

function PromoterViewer({ id }: { id: string }) {
  const t = useTexts("documents");
  const services = useServices();
  const { markRead } = useDocumentReads();
  const { query, documents } = useMyDocuments();
  const document = documents.find((each) => each.id === id);

  async function recordRead() {
    if (!document?.unread || !(await markRead(document))) return;
    const readAt = new Date().toISOString();
    services.queries.client.setQueryData(myDocumentsQuery(services).queryKey, (list) =>
      list?.map((each) =>
        each.id === id && each.fileUrl === document.fileUrl ? { ...each, readAt } : each,
      ),
    );
  }

  function content() {
    if (document)
      return <DocumentContent key={document.fileUrl} document={document} onShown={recordRead} />;
    if (!query.data || query.isFetching) return <Awaited query={query} />;
    return (
      <EmptyState
        icon="file-hidden"
        tone="neutral"
        title={t("viewer.goneTitle")}
        message={t("viewer.gone")}
      />
    );
  }
  return (
    <Screen title={document?.title ?? t("document")} scroll={false}>
      {content()}
    </Screen>
  );
}

/** The office's devices keep only the document that was opened last. */
function OfficeViewer({ id }: { id: string }) {
  const t = useTexts("documents");
  const services = useServices();
  const query = useApiQuery(getDocument, { params: { id } });
  const document = query.data;
  return (
    <Screen title={document?.title ?? t("document")} scroll={false}>
      {document ? (
        <DocumentContent
          document={document}
          onShown={() => discardOtherDocuments(services, [document])}
        />
      ) : (
        <Awaited query={query} />
      )}
    </Screen>
  );
}

export default function DocumentViewerScreen({ route }: ScreenProps<"DocumentViewerScreen">) {
  const Viewer = useSession().user.role === "promoter" ? PromoterViewer : OfficeViewer;
  return <Viewer id={route.params.documentId} />;
}
