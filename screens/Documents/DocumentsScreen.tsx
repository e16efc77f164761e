import { listDocuments, type CompanyDocument } from "@shelftrail/domain/api/documents";
import { Card, PagedList, Screen, type Action } from "../../components";
import { spacing } from "../../constants/theme";
import { usePagedQuery, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import { ReadShare, Terms } from "./DocumentFacts";
import DocumentSummary from "./DocumentSummary";

export default function DocumentsScreen({ navigation }: ScreenProps<"DocumentsScreen">) {
  const t = useTexts("documents");
  const query = usePagedQuery(listDocuments, { query: { withReads: false } });
  const open = ({ id }: CompanyDocument) =>
    navigation.navigate("DocumentDetailScreen", { documentId: id });
  const upload: Action = {
    label: t("upload"),
    icon: "tray-arrow-up",
    onPress: () => navigation.navigate("DocumentEditorScreen"),
  };

  return (
    <Screen
      title={t("common:sections.documents")}
      scroll={false}
      mainAction={query.items.length > 0 && upload}
    >
      <PagedList
        query={query}
        keyOf={(document) => document.id}
        onPressItem={open}
        renderCard={(document) => (
          <Card gap={spacing.sm} onPress={() => open(document)}>
            <DocumentSummary document={document} />
            <Terms document={document} />
            <ReadShare document={document} />
          </Card>
        )}
        columns={[
          {
            title: t("document"),
            flex: 1,
            render: (document) => <DocumentSummary inTable document={document} />,
          },
          { title: t("terms"), flex: 1, render: (document) => <Terms document={document} /> },
          {
            title: t("reading"),
            width: 180,
            render: (document) => <ReadShare document={document} />,
          },
        ]}
        empty={{
          icon: "file-document-outline",
          title: t("empty.title"),
          message: t("empty.message"),
          action: { ...upload, label: t("empty.action") },
        }}
      />
    </Screen>
  );
}
