import { LIMITS } from "@shelftrail/domain/limits";
import { Problem } from "@shelftrail/domain/problem";
import type { StepRef } from "@shelftrail/domain/rules/steps";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { AppText, errorMessage, Row, SourceTiles, Spinner } from "../../../components";
import { useConfirm, useServices, useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import type { StopBasis } from "../../../services/outbox/stop";
import { cameraDenied, type PhotoSource } from "../../../services/photos";
import StepPhotos from "./StepPhotos";

interface Props {
  stop: StopBasis;
  step: StepRef;
  label: string;
  ids: string[];
  /** Shows on the step whether this was saved. */
  report(saving: Promise<void>): Promise<unknown>;
}

export default function PhotoControls({ stop, step, label, ids, report }: Props) {
  const t = useTexts("field");
  const { photos } = useServices();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const [adding, setAdding] = useState(false);
  const room = LIMITS.photosPerStep - ids.length;

  async function offerSettings(error: unknown) {
    if (!(error instanceof Problem) || error.code !== cameraDenied.code) throw error;
    const question = { title: t("step.cameraTitle"), message: errorMessage(error) };
    if (await confirm({ ...question, confirmLabel: t("checkIn.openSettings") }))
      await openSettings();
  }

  async function add(source: PhotoSource) {
    setAdding(true);
    await report(
      outbox.addPhotos(stop, step, () => photos.pick(source, { limit: room })).catch(offerSettings),
    );
    setAdding(false);
  }

  async function remove(id: string) {
    const question = { title: t("step.removeTitle"), message: t("step.removeMessage") };
    if (await confirm({ ...question, confirmLabel: t("common:remove"), danger: true }))
      await report(outbox.removePhoto(stop, step, id));
  }

  return (
    <>
      <StepPhotos ids={ids} caption={label} onRemove={remove} />
      {room > 0 && <SourceTiles sources={["camera", "library"]} onPick={add} />}
      {(adding || ids.length > 0) && (
        <Row>
          {adding && <Spinner />}
          <AppText variant="caption" muted aria-live="polite">
            {adding
              ? t("step.savingPhoto")
              : t("step.photoCount", { count: ids.length, most: LIMITS.photosPerStep })}
          </AppText>
        </Row>
      )}
    </>
  );
}
