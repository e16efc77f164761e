import { deleteTemplate, getTemplate, type Template } from "@shelftrail/domain/api/templates";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  Awaited,
  Card,
  Column,
  Dialog,
  Row,
  Screen,
  ScrollArea,
  SectionTitle,
  TextField,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useApiMutation, useApiQuery, useConfirm, useIsWide, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import BrandField from "./BrandField";
import { EXAMPLES, exampleTemplate } from "./examples";
import NoProductsNote from "./NoProductsNote";
import StepList from "./StepList";
import TemplatePreview from "./TemplatePreview";
import { useTemplateForm, type Draft } from "./useTemplateForm";

type Props = ScreenProps<"TemplateEditorScreen">;

interface EditorProps extends Pick<Props, "navigation"> {
  saved?: Template;
  draft: Draft;
}

function Editor({ saved, draft, navigation }: EditorProps) {
  const t = useTexts("templates");
  const wide = useIsWide();
  const confirm = useConfirm();
  const form = useTemplateForm(saved, draft);
  const remove = useApiMutation(deleteTemplate, { success: t("deleted") });
  const [previewing, setPreviewing] = useState(false);
  const [opened, setOpened] = useState<number>();

  async function askToDelete({ id, name, version }: Template) {
    const question = { title: t("deleteTitle", { name }), message: t("deleteMessage") };
    if (!(await confirm({ ...question, confirmLabel: t("common:delete"), danger: true }))) return;
    const onSuccess = () => {
      form.allowLeaving();
      navigation.goBack();
    };
    remove.mutate({ params: { id }, query: { version } }, { onSuccess });
  }

  const preview = <TemplatePreview control={form.control} />;
  const fields = (
    <>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t("name")}
          placeholder={t("forExample", { text: t("nameExample") })}
        />
        <BrandField form={form} saved={saved} />
      </Card>
      <NoProductsNote control={form.control} />
      <StepList form={form} opened={opened} setOpened={setOpened} />
    </>
  );

  return (
    <Screen
      title={t(saved ? "editTitle" : "newTitle")}
      subtitle={saved && t("editHint", { version: saved.version })}
      scroll={!wide}
      failure={form.failure}
      mainAction={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
      actions={[
        !wide && { label: t("preview"), icon: "eye-outline", onPress: () => setPreviewing(true) },
      ]}
      menu={
        saved
          ? [
              {
                label: t("duplicate"),
                icon: "content-copy",
                onPress: () => navigation.replace("TemplateEditorScreen", { copyOf: saved.id }),
              },
              {
                label: t("common:delete"),
                icon: "trash-can-outline",
                danger: true,
                onPress: () => askToDelete(saved),
              },
            ]
          : []
      }
    >
      {wide ? (
        <Row fill gap={spacing.lg} style={styles.panes}>
          <ScrollArea style={sharedStyles.fill} contentContainerStyle={styles.fields}>
            {fields}
          </ScrollArea>
          <Column gap={spacing.sm} style={styles.preview}>
            <SectionTitle title={t("previewTitle")} />
            <ScrollArea style={styles.phone} contentContainerStyle={styles.display}>
              {preview}
            </ScrollArea>
          </Column>
        </Row>
      ) : (
        fields
      )}
      <Dialog visible={previewing} title={t("previewTitle")} onClose={() => setPreviewing(false)}>
        {preview}
      </Dialog>
    </Screen>
  );
}

export default function TemplateEditorScreen({ navigation, route }: Props) {
  const t = useTexts("templates");
  const { templateId, copyOf, example, brand = null } = route.params ?? {};
  const id = templateId ?? copyOf ?? "";
  const query = useApiQuery(getTemplate, { params: { id } }, { enabled: id !== "", staleTime: 0 });
  const [draft, setDraft] = useState((): Draft | undefined => {
    const known = EXAMPLES.find((name) => name === example);
    return id ? undefined : { name: "", brand, steps: [], ...(known && exampleTemplate(known)) };
  });

  // A cached copy may be older than the last save, so the form starts from a fresh one.
  if (!draft && query.isSuccess && query.fetchStatus === "idle")
    setDraft(
      templateId ? query.data : { ...query.data, name: t("copyName", { name: query.data.name }) },
    );
  if (draft)
    return (
      <Editor saved={templateId ? query.data : undefined} draft={draft} navigation={navigation} />
    );
  return (
    <Screen title={t(templateId ? "editTitle" : "newTitle")}>
      <Awaited query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: "stretch" },
  fields: { gap: spacing.md, paddingBottom: spacing.lg },
  preview: { maxWidth: 360, paddingBottom: spacing.lg, width: "40%" },
  phone: { borderColor: colors.heading, borderRadius: 28, borderWidth: 6, flex: 1 },
  display: { flexGrow: 1, padding: spacing.md },
});
