import type { Task } from "@shelftrail/domain/api/visits";
import { useTexts } from "../../../hooks";
import Fact from "../Fact";
import StepPhotos from "./StepPhotos";

/** Why a task was not done. */
export default function ExcuseFacts({
  reason,
  note,
  photoId,
}: Pick<Task, "reason" | "note" | "photoId">) {
  const t = useTexts("field");
  return (
    <>
      <Fact icon="cancel" tone="warning" parts={[reason && t("task.notDone", { reason })]} />
      <Fact icon="message-text-outline" parts={[note]} />
      {photoId ? <StepPhotos ids={[photoId]} caption={reason ?? ""} /> : null}
    </>
  );
}
