import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Column,
  errorMessage,
  IconDisc,
  MediaImage,
  Pill,
  Row,
  toast,
} from "../../../components";
import { radii, spacing } from "../../../constants/theme";
import { useConfirm, useFormat, useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import { usePhotoUrls } from "../../../hooks/usePhotoUrls";
import { stateOf, type OutboxItem, type ShownTemplate } from "../../../services/outbox/format";
import { stepOf } from "../../../services/outbox/stop";
import { useAnswerText } from "../../../hooks/useAnswerText";

const ICONS = {
  checkin: "login",
  answer: "clipboard-edit-outline",
  checkout: "logout",
  skip: "debug-step-over",
  read: "file-eye-outline",
  photo: "camera-outline",
} as const;

const TONES = { waiting: "waiting", flagged: "warning", refused: "error" } as const;

interface Props {
  item: OutboxItem;
  templates: ShownTemplate[];
  /** Whether to say why it is still here. */
  explained: boolean;
}

export default function UnsentItem({ item, templates, explained }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const answerText = useAnswerText();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const [photoUrl] = usePhotoUrls(item.kind === "photo" ? [item.id] : []);
  const state = stateOf(item);

  const what =
    item.kind === "photo" ? { ...item, type: item.kind } : { ...item.change, title: item.title };
  const title =
    ("stepId" in what && stepOf(templates, what)?.label) || t(`unsent.kind.${what.type}`);
  const detail =
    (what.type === "answer" && (answerText(what.value) || t("visit.notAnswered"))) ||
    (what.type === "skip" && what.reason) ||
    (what.type === "photo" ? t("unsent.kind.photo") : what.title);

  async function dismiss() {
    const agreed = await confirm({
      title: t("unsent.dismissTitle"),
      message: t(
        item.kind === "change" && item.trouble?.cause === "refused"
          ? "unsent.dismissKept"
          : "unsent.dismissLost",
      ),
      confirmLabel: t("unsent.dismiss"),
      danger: true,
    });
    if (agreed) await outbox.dismiss(item.id).catch((error) => toast.error(errorMessage(error)));
  }

  return (
    <Column gap={spacing.xs} style={styles.item}>
      <Row>
        {photoUrl ? (
          <MediaImage url={photoUrl} label="" thumb style={styles.preview} />
        ) : (
          <IconDisc name={ICONS[what.type]} />
        )}
        <Column fill gap={0}>
          <AppText variant="small" bold numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" muted numberOfLines={2}>
            {[format.time(item.at), detail].filter(Boolean).join(" · ")}
          </AppText>
        </Column>
        <Pill label={t(`unsent.state.${state}`)} tone={TONES[state]} soft={state === "waiting"} />
      </Row>
      {explained && item.trouble && (
        <Row>
          <AppText variant="small" tone={TONES[state]} style={styles.reason}>
            {item.trouble.message ?? t(`unsent.cause.${item.trouble.cause}`)}
            {item.kind === "change" && item.stuck && state === "flagged" && ` ${t("unsent.stuck")}`}
          </AppText>
          {state === "refused" && (
            <Button compact danger variant="text" label={t("unsent.dismiss")} onPress={dismiss} />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  preview: { borderRadius: radii.thumbnail, height: 40, width: 40 },
  reason: { flex: 1 },
});
