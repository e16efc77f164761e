import { Card, DataList, Pill, Row, Screen } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { useMyDocuments, type MyDocument } from "../../hooks/useMyDocuments";
import type { ScreenProps } from "../../types/navigation";
import DocumentSummary from "./DocumentSummary";

export default function MyDocumentsScreen({ navigation }: ScreenProps<"MyDocumentsScreen">) {
  const t = useTexts("documents");
  const format = useFormat();
  const { query, documents } = useMyDocuments();
  const count = documents.filter((document) => document.unread).length;

  function card(document: MyDocument) {
    const { id: documentId, unread, neededAtDoor, kept, expiresAt } = document;
    return (
      <Card
        gap={spacing.sm}
        tone={unread ? "info" : undefined}
        onPress={() => navigation.navigate("DocumentViewerScreen", { documentId })}
      >
        <DocumentSummary document={document} quiet={!unread} />
        {unread || neededAtDoor || kept || expiresAt ? (
          <Row wrap gap={spacing.xs}>
            {unread && <Pill tone="info" label={t("unread")} />}
            {neededAtDoor && <Pill soft tone="info" icon="door" label={t("neededAtDoor")} />}
            {kept && <Pill soft tone="success" icon="check" label={t("kept")} />}
            {expiresAt && (
              <Pill
                soft
                tone="neutral"
                label={t("validThrough", { day: format.day(expiresAt, "dated") })}
              />
            )}
          </Row>
        ) : null}
      </Card>
    );
  }

  return (
    <Screen
      narrow
      scroll={false}
      title={t("common:sections.documents")}
      subtitle={count > 0 ? t("unreadCount", { count }) : undefined}
    >
      <DataList
        query={query}
        items={[...documents].sort((a, b) => Number(b.unread) - Number(a.unread))}
        keyOf={(document) => document.id}
        renderCard={card}
        empty={{ icon: "file-document-outline", title: t("empty.title"), message: t("empty.mine") }}
      />
    </Screen>
  );
}
