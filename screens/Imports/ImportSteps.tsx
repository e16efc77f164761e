import { getBrand } from "@shelftrail/domain/api/brands";
import { columnsMissing } from "@shelftrail/domain/api/importProblems";
import {
  sheetOutline,
  type ImportKind,
  type SheetChoices,
  type SheetOwner,
} from "@shelftrail/domain/api/imports";
import { tooLarge } from "@shelftrail/domain/api/problems";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { errorMessage, Note, Screen, toast } from "../../components";
import { useApiQuery, useLanguage, useLeaveGuard, useServices, useTexts } from "../../hooks";
import { useSheetImport } from "../../hooks/useSheetImport";
import type { LocalFile } from "../../services/api/client";
import { isRefusal } from "../../services/api/errors";
import ColumnsDialog from "./ColumnsDialog";
import FileCard from "./FileCard";
import ImportProgress from "./ImportProgress";
import ImportResult from "./ImportResult";
import PasteCard from "./PasteCard";
import type { Answers } from "./Questions";
import SheetReview from "./SheetReview";
import SheetSource from "./SheetSource";

interface Props {
  kind: ImportKind;
  owner: SheetOwner;
  startsWithPaste: boolean;
  /** A long import under way. It lives in the address, so that a reload goes on following it. */
  importId?: string;
  onImportId(importId: string | undefined): void;
}

/** Choose a file, check a dry run of it, then import it. */
export default function ImportSteps({ kind, owner, startsWithPaste, importId, onImportId }: Props) {
  const t = useTexts("imports");
  const language = useLanguage();
  const [sheet, setSheet] = useState<SheetChoices & { file: LocalFile }>();
  const { files } = useServices();
  const brand = useApiQuery(
    getBrand,
    { params: { id: owner.brandId ?? "" } },
    { enabled: Boolean(owner.brandId) },
  ).data;
  const [pasted, setPasted] = useState("");
  const [answers, setAnswers] = useState<Answers>({});
  const [choosingColumns, setChoosingColumns] = useState(false);
  const preview = useSheetImport(kind, { dryRun: true });
  const saving = useSheetImport(kind, { dryRun: false, resumedId: importId, onQueued: onImportId });
  const { report } = preview;
  const changes = report ? report.created + report.updated : 0;
  const hasEffect = changes > 0 || Boolean(report?.removals.length);
  const isAnswered = report?.questions.some(
    ({ key, answer }) =>
      (answers[key] ?? answer) !== answer && answers[key] !== sheet?.answers?.[key],
  );
  const begun = report
    ? hasEffect || Boolean(isAnswered)
    : preview.busy || pasted !== "" || sheet?.mapping !== undefined;
  useLeaveGuard(begun && !saving.report && !saving.busy, {
    title: t("leave.title"),
    message: t("leave.message"),
    confirmLabel: t("leave.leave"),
    cancelLabel: t("leave.stay"),
  });

  function check(next: NonNullable<typeof sheet>) {
    setSheet(next);
    setAnswers(next.answers ?? {});
    setChoosingColumns(false);
    saving.reset();
    onImportId(undefined);
    preview.start({ ...next, ...owner });
  }

  async function pickFile() {
    try {
      // Systems disagree on a CSV's media type, so every file can be picked and the server judges it.
      const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!picked) return;
      const { uri, name, size = 0, mimeType } = picked;
      if (size > LIMITS.fileMb * MEGABYTE)
        toast.error(tooLarge({ limitMb: LIMITS.fileMb }).text[language]);
      else check({ file: { uri, name, mime: mimeType || "application/octet-stream" } });
    } catch (error) {
      toast.error(errorMessage(error));
    }
  }

  const title = [t(`${kind}.title`), brand?.name].filter(Boolean).join(" · ");
  if (preview.busy || saving.busy) {
    return (
      <Screen narrow title={title}>
        <ImportProgress
          fileName={sheet?.file.name}
          run={saving.busy ? saving : preview}
          saving={saving.busy}
        />
      </Screen>
    );
  }

  const result = saving.report && <ImportResult kind={kind} report={saving.report} />;
  const outline = isRefusal(preview.error, columnsMissing)
    ? sheetOutline.parse(preview.error.details)
    : report;
  if (!sheet || !outline) {
    const failure = preview.failure ?? saving.failure;
    const retry = sheet &&
      !isRefusal(preview.error) && { label: t("common:retry"), onPress: () => check(sheet) };
    const checkPasted = pasted.trim() !== "" && {
      label: t("paste.check"),
      onPress: () => check({ file: files.fromText(pasted, t("paste.name")) }),
    };
    return (
      <Screen narrow title={title} subtitle={t(`${kind}.intro`)} mainAction={checkPasted}>
        {failure ? (
          <Note tone="error" title={sheet?.file.name} message={failure} action={retry} />
        ) : null}
        {kind === "products" && (
          <PasteCard text={pasted} onText={setPasted} autoFocus={startsWithPaste} />
        )}
        <SheetSource kind={kind} onPick={pickFile} />
        {result}
      </Screen>
    );
  }

  const chooseColumns = () => setChoosingColumns(true);
  const fileCard = (
    <FileCard
      kind={kind}
      name={sheet.file.name}
      outline={outline}
      onColumns={report && chooseColumns}
      onOtherFile={pickFile}
    />
  );
  const apply = {
    label: changes > 0 ? t(`${kind}.apply`, { count: changes }) : t("applyRemovals"),
    icon: "check" as const,
    onPress: () => saving.start({ ...sheet, ...owner }),
  };
  const recheck = { label: t("questions.apply"), onPress: () => check({ ...sheet, answers }) };
  const nextStep = isAnswered ? recheck : hasEffect && apply;

  return (
    <Screen
      title={title}
      narrow={!report}
      mainAction={report ? nextStep : { label: t("columns.choose"), onPress: chooseColumns }}
      failure={saving.failure}
    >
      {report ? (
        <SheetReview
          kind={kind}
          report={report}
          fileCard={fileCard}
          answers={answers}
          onAnswers={setAnswers}
        />
      ) : (
        <>
          <Note tone="warning" title={t("columns.notFound")} message={preview.failure} />
          {fileCard}
        </>
      )}
      {choosingColumns && (
        <ColumnsDialog
          kind={kind}
          outline={outline}
          onClose={() => setChoosingColumns(false)}
          onChoose={(choices) => check({ file: sheet.file, ...choices })}
        />
      )}
      {result}
    </Screen>
  );
}
