import { defineProblem, Problem } from "@shelftrail/domain/problem";
import { openSettings } from "expo-linking";
import { useState } from "react";
import { Keyboard } from "react-native";
import { AppText, errorMessage, Row, SourceTiles, Spinner } from "../../../components";
import PhotoCamera from "../../../components/camera/PhotoCamera";
import { useConfirm, useServices, useTexts } from "../../../hooks";
import { cameraDenied, type Photo, type PhotoSource } from "../../../services/photos";

const notFromCamera = defineProblem("not_from_camera", 422, {
  en: "This step needs a photo taken now with the camera, not a stored one.",
  pt: "Esta etapa pede uma foto tirada agora com a câmera, não uma já salva.",
});

interface Props {
  label: string;
  count: number;
  most: number;
  lastUrl?: string | null;
  cameraOnly?: boolean;
  /** Why the last photo was not added. */
  failure?: string;
  /** Never rejects: what goes wrong comes back as `failure`. */
  onAdd(picking: () => Promise<Photo[]>): Promise<unknown>;
}

/** The camera and the gallery, for as long as there is room for another photo. */
export default function PhotoSources(props: Props) {
  const { label, count, most, lastUrl, cameraOnly, failure, onAdd } = props;
  const t = useTexts("field");
  const { photos } = useServices();
  const confirm = useConfirm();
  const [adding, setAdding] = useState(false);
  const [shooting, setShooting] = useState(false);
  if (shooting && count >= most) setShooting(false);
  const tally = t("step.photoCount", { count, most });

  async function offerSettings(error: unknown) {
    if (!(error instanceof Problem) || error.code !== cameraDenied.code) throw error;
    const question = { title: t("camera.off"), message: errorMessage(error) };
    if (await confirm({ ...question, confirmLabel: t("checkIn.openSettings") }))
      await openSettings();
    return [];
  }

  async function pick(source: PhotoSource) {
    setAdding(true);
    await onAdd(async () => {
      const picked = await photos.pick(source, { limit: most - count }).catch(offerSettings);
      if (cameraOnly && picked.some((photo) => photo.source !== "camera")) throw notFromCamera();
      return picked;
    });
    setAdding(false);
    setShooting(false);
  }

  async function open(source: PhotoSource) {
    Keyboard.dismiss();
    if (source === "camera" && (await photos.hasCamera())) setShooting(true);
    else await pick(source);
  }

  const addShot = (uri: string, takenAt: string) =>
    onAdd(async () => [{ ...(await photos.shrink(uri)), source: "camera", takenAt }]);

  return (
    <>
      {count < most && (
        <SourceTiles sources={cameraOnly ? ["camera"] : ["camera", "library"]} onPick={open} />
      )}
      {(adding || (count > 0 && most > 1)) && (
        <Row>
          {adding && <Spinner />}
          <AppText variant="caption" muted aria-live="polite">
            {adding ? t("step.savingPhoto") : tally}
          </AppText>
        </Row>
      )}
      {shooting && (
        <PhotoCamera
          title={label}
          tally={most > 1 ? tally : ""}
          lastUrl={lastUrl}
          failure={failure}
          onShot={addShot}
          onSystemCamera={() => pick("camera")}
          onClose={() => setShooting(false)}
        />
      )}
    </>
  );
}
