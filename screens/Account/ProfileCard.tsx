import { uploadMedia } from "@shelftrail/domain/api/media";
import { updateProfile } from "@shelftrail/domain/api/profile";
import { pathsChangedBy } from "@shelftrail/domain/api/subjects";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  ContextCard,
  errorMessage,
  Meter,
  Note,
  Row,
  SourceTiles,
  toast,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useServices, useSession, useTexts } from "../../hooks";

export default function ProfileCard() {
  const t = useTexts("account");
  const { user, company } = useSession();
  const { api, photos, queries, session } = useServices();
  const [choosing, setChoosing] = useState(false);
  const [progress, setProgress] = useState<number>();

  const change = useMutation({
    async mutationFn(source: "camera" | "library") {
      const [photo] = await photos.pick(source, { limit: 1, selfie: true });
      if (!photo) return;
      setProgress(0);
      const file = { uri: photo.uri, name: "photo.jpg", mime: "image/jpeg" };
      const { url } = await api.upload(uploadMedia, file, {}, { onProgress: setProgress });
      const saved = await api.call(updateProfile, { body: { photoUrl: url } });
      session.update({ user: saved });
      void queries.invalidate(pathsChangedBy(updateProfile));
      setChoosing(false);
      if (!saved.pendingPhotoUrl) toast.success(t("profile.photoSaved"));
    },
    onSettled: () => setProgress(undefined),
  });

  function photoControls() {
    if (progress !== undefined) return <Meter label={t("profile.photoSending")} value={progress} />;
    if (!choosing) {
      const label = t(user.photoUrl ? "profile.changePhoto" : "profile.addPhoto");
      return (
        <Button
          variant="outlined"
          compact
          icon="camera-outline"
          label={label}
          onPress={() => setChoosing(true)}
        />
      );
    }
    return (
      <>
        {user.role === "promoter" && (
          <AppText variant="small" muted>
            {t("profile.photoHint")}
          </AppText>
        )}
        <SourceTiles sources={["camera", "library"]} onPick={change.mutate} />
      </>
    );
  }

  return (
    <>
      <Card>
        <Row gap={spacing.md}>
          <Avatar name={user.name} url={user.photoUrl} size={72} />
          <Column fill gap={2}>
            <AppText variant="title">{user.name}</AppText>
            <AppText variant="small">
              {t(`common:role.${user.role}`)} · {company.name}
            </AppText>
            <AppText variant="small" muted>
              {[user.email, user.phone].filter(Boolean).join("\n")}
            </AppText>
          </Column>
        </Row>
        {photoControls()}
        {change.error && <Note tone="error" message={errorMessage(change.error)} />}
      </Card>
      {user.pendingPhotoUrl && (
        <ContextCard
          leading={<Avatar name={user.name} url={user.pendingPhotoUrl} size={48} />}
          title={t("profile.photoPending")}
          note={t("profile.photoPendingHint")}
        />
      )}
    </>
  );
}
