import { mediaUrlOf } from "@shelftrail/domain/api/media";
import type { LastVisit } from "@shelftrail/domain/api/today";
import { callLink, isPhone, tidyPhone } from "@shelftrail/domain/rules/phone";
import { openURL } from "expo-linking";
import { Button, Card, Column, Row, ThumbnailGrid, toast } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useFormat, useTexts } from "../../../hooks";
import { useKeptPictures } from "../../../hooks/useKeptFile";
import type { ShownStore } from "../../../services/outbox/format";
import Fact from "../Fact";

const TILE_WIDTH = 70;

/** A store's sheet often has several numbers, or an extension, in one cell. */
const firstNumberIn = (text: string | null) =>
  tidyPhone(text ?? "")
    .split(/[^\d ()+.-]/)
    .map((part) => part.trim())
    .find(isPhone);

interface Props {
  store: ShownStore;
  last?: LastVisit;
}

/** How to get in, whom to ask for, and how the store was last left. */
export default function StoreBriefing({ store: { contact, phone, entryNotes }, last }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const urls = last?.photoIds.map(mediaUrlOf) ?? [];
  const kept = useKeptPictures(urls, "thumb");
  const number = firstNumberIn(phone);
  if (!contact && !phone && !entryNotes && !last) return null;

  const caption = last && t("store.lastVisit", { day: format.nearDay(last.date) });
  const photos = urls.flatMap((url, i) => (kept[i] ? { url, thumbUrl: kept[i], caption } : []));
  const call = (to: string) => openURL(callLink(to)).catch(() => toast.error(t("store.noCalls")));

  return (
    <Card gap={spacing.sm} title={t("store.title")}>
      <Fact icon="information-outline" parts={[entryNotes]} />
      {contact || phone ? (
        <Row>
          <Column fill gap={3}>
            <Fact icon="account-outline" parts={[contact]} />
            <Fact icon="phone-outline" parts={[phone]} />
          </Column>
          {number ? (
            <Button
              compact
              variant="outlined"
              label={t("store.call")}
              onPress={() => call(number)}
            />
          ) : null}
        </Row>
      ) : null}
      <Fact icon="history" parts={[caption ?? null]} />
      <ThumbnailGrid photos={photos} tileWidth={TILE_WIDTH} />
    </Card>
  );
}
