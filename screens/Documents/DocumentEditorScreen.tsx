import {
  audienceEmpty,
  createDocument,
  documentBody,
  getDocument,
  updateDocument,
  type CompanyDocument,
} from "@shelftrail/domain/api/documents";
import { explain } from "@shelftrail/domain/validation";
import { useController, useWatch } from "react-hook-form";
import { z } from "zod";
import {
  Awaited,
  Card,
  DateField,
  Meter,
  Screen,
  SegmentedField,
  SwitchField,
  TextField,
  toast,
} from "../../components";
import PromotersField from "../../components/people/PromotersField";
import {
  useApiQuery,
  useFormat,
  useLeaveGuard,
  useRecordForm,
  useServices,
  useTexts,
  useToday,
} from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import FileChoice, { type ChosenFile } from "./FileChoice";
import { useUpload } from "./useUpload";

const documentForm = documentBody
  .omit({ fileUrl: true })
  .extend({
    file: z
      .custom<ChosenFile | null>()
      .refine(
        (file) => file !== null,
        explain({ en: "Choose a file.", pt: "Escolha um arquivo." }),
      ),
  })
  .refine(({ audience, promoterIds }) => audience === "all" || promoterIds?.length, {
    path: ["promoterIds"],
    ...explain(audienceEmpty().text),
  });

const formOf = (document: CompanyDocument | undefined) => ({
  file: document
    ? { uri: document.fileUrl, name: document.title, mime: document.mime, bytes: document.bytes }
    : null,
  title: document?.title ?? "",
  audience: document?.audience ?? "all",
  promoterIds: document?.promoterIds ?? [],
  expiresAt: document?.expiresAt ?? null,
  neededAtDoor: document?.neededAtDoor ?? false,
});

function DocumentForm({ document, onSaved }: { document?: CompanyDocument; onSaved(): void }) {
  const t = useTexts("documents");
  const today = useToday();
  const upload = useUpload();
  const format = useFormat();
  const { api } = useServices();
  const form = useRecordForm(documentForm, {
    guard: false,
    record: document,
    create: createDocument,
    update: updateDocument,
    read: (id) => api.call(getDocument, { params: { id } }),
    formOf,
    bodyOf: async ({ file, promoterIds = [], ...fields }: z.output<typeof documentForm>) => ({
      ...fields,
      promoterIds: fields.audience === "all" ? [] : promoterIds,
      fileUrl: await upload.urlOf(file),
    }),
    sets: ["promoterIds"],
    labels: {
      title: t("editor.name"),
      fileUrl: {
        label: t("common:media.file"),
        show: ({ fileUrl }) => upload.nameOf(fileUrl) ?? t("editor.otherFile"),
      },
      audience: {
        label: t("audience"),
        show: (fields) => t(fields.audience === "all" ? "everyone" : "editor.chosen"),
      },
      promoterIds: t("editor.promoters"),
      expiresAt: {
        label: t("validity"),
        show: ({ expiresAt }) => (expiresAt ? format.day(expiresAt, "dated") : t("noExpiry")),
      },
      neededAtDoor: t("neededAtDoor"),
    },
    onSaved() {
      toast.success(t(document ? "editor.saved" : "editor.uploaded"));
      allowLeaving();
      onSaved();
    },
  });
  // Unlike a form's own guard, this one also asks during the save, which can take minutes.
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { control } = form;
  const audience = useWatch({ control, name: "audience" });
  const file = useController({ control, name: "file" });
  const edited = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  function choose(chosen: ChosenFile | null, title?: string) {
    file.field.onChange(chosen);
    if (title && !form.getValues("title")) form.setValue("title", title, edited);
  }

  return (
    <Screen
      narrow
      title={t(document ? "editor.title" : "editor.newTitle")}
      failure={form.failure}
      mainAction={{
        label: t(document ? "common:save" : "editor.send"),
        onPress: form.submit,
        busy: form.saving,
      }}
      footer={
        upload.progress !== undefined && (
          <Meter label={t("editor.sending")} value={upload.progress} />
        )
      }
    >
      <Card>
        <FileChoice
          value={file.field.value}
          onChange={choose}
          disabled={form.saving}
          hint={document && t("editor.replaceHint")}
          error={file.fieldState.error?.message}
        />
        <TextField
          control={control}
          name="title"
          label={t("editor.name")}
          onSubmitEditing={form.submit}
        />
      </Card>
      <Card>
        <SegmentedField
          control={control}
          name="audience"
          label={t("audience")}
          options={[
            { value: "all", label: t("everyone") },
            { value: "selected", label: t("editor.chosen") },
          ]}
        />
        {audience === "selected" && (
          <PromotersField control={control} name="promoterIds" label={t("editor.promoters")} />
        )}
        <DateField
          optional
          control={control}
          name="expiresAt"
          label={t("validity")}
          placeholder={t("noExpiry")}
          hint={t("editor.expiryHint")}
          min={today}
          onClear={() => form.setValue("expiresAt", null, edited)}
        />
        <SwitchField
          control={control}
          name="neededAtDoor"
          label={t("neededAtDoor")}
          hint={t("editor.doorHint")}
        />
      </Card>
    </Screen>
  );
}

export default function DocumentEditorScreen({
  navigation,
  route,
}: ScreenProps<"DocumentEditorScreen">) {
  const t = useTexts("documents");
  const id = route.params?.documentId ?? "";
  const query = useApiQuery(getDocument, { params: { id } }, { enabled: id !== "" });
  const current = query.data && (query.isFetchedAfterMount || !query.isFetching);
  if (!id || current)
    return <DocumentForm key={id} document={query.data} onSaved={navigation.goBack} />;
  return (
    <Screen narrow title={t("editor.title")}>
      <Awaited query={query} />
    </Screen>
  );
}
