import { deleteDocument, getDocument } from "@shelftrail/domain/api/documents";
import { queryFlag } from "@shelftrail/domain/api/fields";
import { hasExpired } from "@shelftrail/domain/rules/documents";
import { Awaited, Card, Note, Screen } from "../../components";
import {
  useApiMutation,
  useApiQuery,
  useConfirm,
  useFormat,
  useTexts,
  useToday,
} from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import { ReadShare, Terms } from "./DocumentFacts";
import Readers from "./Readers";

export default function DocumentDetailScreen({
  navigation,
  route,
}: ScreenProps<"DocumentDetailScreen">) {
  const t = useTexts("documents");
  const format = useFormat();
  const confirm = useConfirm();
  const today = useToday();
  const { documentId, read } = route.params;
  const params = { id: documentId };
  const query = useApiQuery(getDocument, { params });
  const remove = useApiMutation(deleteDocument, {
    success: t("detail.deleted"),
    onSuccess: () => navigation.goBack(),
  });
  const document = query.data;
  if (!document) {
    return (
      <Screen title={t("document")}>
        <Awaited query={query} />
      </Screen>
    );
  }

  const askToDelete = async () => {
    if (
      await confirm({
        title: t("detail.deleteTitle"),
        message: t("detail.deleteMessage"),
        confirmLabel: t("common:delete"),
        danger: true,
      })
    )
      remove.mutate({ params, query: { version: document.version } });
  };

  return (
    <Screen
      scroll={false}
      title={document.title}
      subtitle={t("shared", { day: format.day(format.dayOf(document.createdAt), "dated") })}
      mainAction={{
        label: t("detail.open"),
        icon: "eye-outline",
        onPress: () => navigation.navigate("DocumentViewerScreen", { documentId }),
      }}
      menu={[
        {
          label: t("common:delete"),
          icon: "trash-can-outline",
          danger: true,
          busy: remove.isPending,
          onPress: askToDelete,
        },
      ]}
      actions={[
        {
          label: t("common:edit"),
          icon: "pencil-outline",
          onPress: () => navigation.navigate("DocumentEditorScreen", { documentId }),
        },
      ]}
    >
      <Readers
        documentId={documentId}
        read={queryFlag.safeParse(read).data}
        onFilter={(value) => navigation.setParams({ read: value?.toString() })}
        header={
          <Card>
            <Terms document={document} />
            {hasExpired(document, today) && <Note tone="neutral" message={t("expiredNote")} />}
            <ReadShare document={document} />
          </Card>
        }
      />
    </Screen>
  );
}
