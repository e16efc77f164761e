import { reasonIn } from "@shelftrail/domain/api/companyReasons";
import { mediaUrlOf } from "@shelftrail/domain/api/media";
import type { Task } from "@shelftrail/domain/api/visits";
import { Note, ThumbnailGrid } from "../../components";
import { useLanguage } from "../../hooks";

/** Why a task or a stop was not done, with the promoter's note and photo. */
export default function ReasonNote({
  reason,
  note,
  photoId,
}: Pick<Task, "reason" | "note" | "photoId">) {
  const language = useLanguage();
  if (!reason) return null;
  const title = reasonIn(language, reason);
  return (
    <Note tone="warning" title={title} message={note ?? undefined}>
      {photoId && <ThumbnailGrid photos={[{ url: mediaUrlOf(photoId), caption: title }]} />}
    </Note>
  );
}
