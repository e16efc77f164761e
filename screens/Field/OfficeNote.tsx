import type { Visit } from "@shelftrail/domain/api/visits";
import { Note } from "../../components";
import { useTexts } from "../../hooks";

export default function OfficeNote({ visit: { note } }: { visit: Pick<Visit, "note"> }) {
  const t = useTexts("field");
  if (!note) return null;
  return <Note icon="message-text-outline" title={t("store.officeNote")} message={note} />;
}
