import { reviewPhoto } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  Column,
  errorMessage,
  MediaImage,
  Row,
  toast,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { useApiMutation, useServices, useTexts } from "../../hooks";

function Portrait({ url, label }: { url: string; label: string }) {
  return (
    <Column fill gap={spacing.xs} style={styles.frame}>
      <MediaImage url={url} label={label} thumb style={styles.photo} />
      <AppText variant="small" muted>
        {label}
      </AppText>
    </Column>
  );
}

export default function PhotoReview({ member, photoUrl }: { member: Member; photoUrl: string }) {
  const t = useTexts("team");
  const { queries } = useServices();
  const review = useApiMutation(reviewPhoto);
  const verdict = (approved: boolean) => ({
    busy: review.isPending && review.variables.body.approved === approved,
    style: sharedStyles.fill,
    onPress: () =>
      review.mutate(
        { params: { id: member.id }, body: { photoUrl, approved } },
        {
          onSuccess: () => toast.success(t(approved ? "photo.approved" : "photo.rejected")),
          onError(error) {
            toast.error(errorMessage(error));
            // Another photo may be the one that waits by now.
            void queries.invalidate(["/users"]);
          },
        },
      ),
  });

  return (
    <Card title={t("photo.title")} tone="info">
      <Row top>
        {member.photoUrl && <Portrait url={member.photoUrl} label={t("photo.current")} />}
        <Portrait url={photoUrl} label={t("photo.changed")} />
      </Row>
      <Row>
        <Button {...verdict(false)} variant="outlined" danger label={t("photo.reject")} />
        <Button {...verdict(true)} label={t("photo.approve")} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center" },
  photo: { borderRadius: radii.thumbnail, height: 144, width: 120 },
});
