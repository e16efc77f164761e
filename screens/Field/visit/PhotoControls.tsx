import { LIMITS } from "@shelftrail/domain/limits";
import type { StepRef } from "@shelftrail/domain/rules/steps";
import { useConfirm, useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import { usePhotoUrls } from "../../../hooks/usePhotoUrls";
import type { StopBasis } from "../../../services/outbox/stop";
import PhotoSources from "./PhotoSources";
import StepPhotos from "./StepPhotos";

interface Props {
  stop: StopBasis;
  step: StepRef;
  label: string;
  ids: string[];
  cameraOnly?: boolean;
  failure?: string;
  /** Shows on the step whether this was saved. */
  report(saving: Promise<void>): Promise<unknown>;
}

export default function PhotoControls({ stop, step, ids, report, ...sources }: Props) {
  const t = useTexts("field");
  const outbox = useOutbox();
  const confirm = useConfirm();
  const [lastUrl] = usePhotoUrls(ids.slice(-1));

  async function remove(id: string) {
    const question = { title: t("step.removeTitle"), message: t("step.removeMessage") };
    if (await confirm({ ...question, confirmLabel: t("common:remove"), danger: true }))
      await report(outbox.removePhoto(stop, step, id));
  }

  return (
    <>
      <StepPhotos ids={ids} caption={sources.label} onRemove={remove} />
      <PhotoSources
        {...sources}
        count={ids.length}
        most={LIMITS.photosPerStep}
        lastUrl={lastUrl}
        onAdd={(picking) => report(outbox.addPhotos(stop, step, picking))}
      />
    </>
  );
}
