import type { Decision, Visit } from "@shelftrail/domain/api/visits";
import {
  decisionNote,
  hidePhoto,
  restoreTask,
  showPhoto,
  voidTask,
} from "@shelftrail/domain/api/visitsReview";
import { useApiMutation, useTexts } from "../../hooks";
import NoteDialog from "./NoteDialog";

const ENDPOINTS = {
  void: voidTask,
  restore: restoreTask,
  hide_photo: hidePhoto,
  show_photo: showPhoto,
};

/** A decision about one task or photo, still without its note. */
export interface Deciding extends Pick<Decision, "templateId" | "mediaId"> {
  kind: keyof typeof ENDPOINTS;
}

interface Props extends Deciding {
  visit: Visit;
  onClose(): void;
}

export default function DecisionDialog({
  visit: { id },
  kind,
  templateId = "",
  mediaId = "",
  onClose,
}: Props) {
  const t = useTexts("reports");
  const decide = useApiMutation(ENDPOINTS[kind], { success: t(`decided.${kind}`) });
  return (
    <NoteDialog
      title={t(`decide.${kind}`)}
      message={t(`decide.${kind}_means`)}
      hint={t("decide.noteHint")}
      rules={decisionNote}
      danger={kind === "void"}
      onSave={(note) => decide.mutateAsync({ params: { id, templateId, mediaId }, body: { note } })}
      onClose={onClose}
    />
  );
}
