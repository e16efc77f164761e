import { StyleSheet } from "react-native";
import { Button, errorMessage, IconDisc, MediaImage, toast } from "../../../components";
import { radii } from "../../../constants/theme";
import { useConfirm, useFormat, useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import { usePhotoUrls } from "../../../hooks/usePhotoUrls";
import { stateOf, type OutboxItem, type ShownTemplate } from "../../../services/outbox/format";
import { canGiveUp, isSecondRecord } from "../../../services/outbox/unsent";
import UnsentLine from "./UnsentLine";
import { useItemWords } from "./useItemWords";

interface Props {
  /** One item, or several that share their fate. */
  items: OutboxItem[];
  templates: ShownTemplate[];
  /** That of its visit, which goes without saying. */
  day?: string;
  /** Whether to say why it is still here. */
  explained: boolean;
}

export default function UnsentItem({ items, templates, day, explained }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const [item] = items;
  const { icon, title, detail } = useItemWords(items, templates);
  const [photoUrl] = usePhotoUrls(item.kind === "photo" ? [item.id] : []);
  const state = stateOf(item);
  const when = format.dayOf(item.at) === day ? format.time(item.at) : format.dateTime(item.at);
  const officeHasIt = item.kind === "change" && item.trouble?.cause === "refused";
  const way = officeHasIt ? "dismiss" : "giveUp";

  async function throwAway() {
    const agreed = await confirm({
      title: t(`unsent.${way}.title`, { title }),
      message: [t(`unsent.${way}.message`), state !== "refused" && t("unsent.giveUp.stillTried")]
        .filter(Boolean)
        .join("\n\n"),
      confirmLabel: t(`unsent.${way}.action`),
      danger: true,
    });
    if (!agreed) return;
    await outbox
      .dismiss(...items.map(({ id }) => id))
      .catch((error) => toast.error(errorMessage(error)));
  }

  function cause() {
    if (!explained || !item.trouble) return undefined;
    if (isSecondRecord(item)) return t("unsent.secondRecordCause");
    const said = item.trouble.message ?? t(`unsent.cause.${item.trouble.cause}`);
    const isStuck = item.kind === "change" && item.stuck && state === "flagged";
    return isStuck ? `${said} ${t("unsent.stuck")}` : said;
  }

  return (
    <UnsentLine
      leading={
        photoUrl ? (
          <MediaImage url={photoUrl} label="" thumb style={styles.preview} />
        ) : (
          <IconDisc name={icon} />
        )
      }
      title={title}
      detail={[when, detail].filter(Boolean).join(" · ")}
      state={state}
      cause={cause()}
    >
      {canGiveUp(item) && (
        <Button
          compact
          danger
          variant="text"
          label={t(`unsent.${way}.action`)}
          onPress={throwAway}
        />
      )}
    </UnsentLine>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.thumbnail, height: 40, width: 40 },
});
