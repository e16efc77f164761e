import { reasonsToOffer } from "@shelftrail/domain/api/companyReasons";
import { excuse } from "@shelftrail/domain/api/sync";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import {
  Chip,
  Dialog,
  errorMessage,
  FieldFrame,
  Row,
  TextField,
  ThumbnailGrid,
} from "../../../components";
import { useApiForm, useLanguage, useSession, useTexts } from "../../../hooks";
import type { Photo } from "../../../services/photos";
import PhotoSources from "./PhotoSources";

const words = excuse.pick({ reason: true, note: true });

export interface Excuse {
  reason: string;
  note?: string;
  photo?: Photo;
}

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onSubmit(excuse: Excuse): Promise<void>;
  onClose(): void;
}

/** Asks why work is not done. Clients may see the reason, so free text goes in the note. */
export default function ExcuseDialog({ confirmLabel, onSubmit, onClose, ...dialog }: Props) {
  const t = useTexts("field");
  const offered = reasonsToOffer(useSession().company.notDoneReasons, useLanguage());
  const other = t("excuse.other");
  const [photo, setPhoto] = useState<Photo>();
  const [photoFailure, setPhotoFailure] = useState<string>();
  const form = useApiForm(words, {
    defaultValues: { reason: "", note: "" },
    guard: false,
    onSubmit: ({ reason, note }) => onSubmit({ reason, note: note || undefined, photo }),
  });
  const [chosen, note] = useWatch({ control: form.control, name: ["reason", "note"] });

  function submit() {
    const explained = Boolean(note?.trim());
    if (chosen === other && !explained)
      return form.setError("note", { message: t("excuse.sayWhy") });
    if (!chosen && explained) form.setValue("reason", other);
    return form.submit();
  }

  async function addPhoto(picking: () => Promise<Photo[]>) {
    setPhotoFailure(await picking().then(([picked]) => void setPhoto(picked), errorMessage));
  }

  return (
    <Dialog
      {...dialog}
      onClose={() => form.saving || onClose()}
      failure={form.refusal}
      action={{ label: confirmLabel, danger: true, busy: form.saving, onPress: submit }}
    >
      <FieldFrame
        label={t("excuse.reason")}
        error={form.formState.errors.reason && t("excuse.chooseReason")}
      >
        <Row wrap gap={8} lineGap={0}>
          {[...new Set([...offered, other])].map((reason) => (
            <Chip
              key={reason}
              label={reason}
              selected={reason === chosen}
              onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
            />
          ))}
        </Row>
      </FieldFrame>
      <TextField
        control={form.control}
        name="note"
        label={t("excuse.note")}
        optional={chosen !== other}
      />
      <FieldFrame label={t("unsent.kind.photo")} optional error={photoFailure}>
        {photo && (
          <ThumbnailGrid
            photos={[{ url: photo.uri }]}
            tileWidth={95}
            onRemove={() => setPhoto(undefined)}
          />
        )}
        <PhotoSources
          label={chosen || dialog.title}
          count={photo ? 1 : 0}
          most={1}
          failure={photoFailure}
          onAdd={addPhoto}
        />
      </FieldFrame>
    </Dialog>
  );
}
