import { mediaUrlOf } from "@shelftrail/domain/api/media";
import type { Task } from "@shelftrail/domain/api/visits";
import { Note, ThumbnailGrid } from "../../components";

/** Why a task or a stop was not done, with the promoter's note and photo. */
export default function ReasonNote({
  reason,
  note,
  photoId,
}: Pick<Task, "reason" | "note" | "photoId">) {
  if (!reason) return null;
  return (
    <Note tone="warning" title={reason} message={note ?? undefined}>
      {photoId && <ThumbnailGrid photos={[{ url: mediaUrlOf(photoId), caption: reason }]} />}
    </Note>
  );
}
