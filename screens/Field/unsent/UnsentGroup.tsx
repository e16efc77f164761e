import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, ListGroup, SectionTitle } from "../../../components";
import { colors, spacing } from "../../../constants/theme";
import { useFormat, useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import { stateOf, type OutboxItem } from "../../../services/outbox/format";
import type { Stop } from "../../../services/outbox/stop";
import UnsentItem from "./UnsentItem";

const SHOWN_AT_FIRST = 8;

/** What needs a decision comes first, and photos last, as they are sent. */
const rankOf = (item: OutboxItem) =>
  stateOf(item) === "refused" ? 0 : item.kind === "change" ? 1 : 2;

interface Props {
  items: OutboxItem[];
  stop: Stop | undefined;
  fallbackTitle: string;
}

/** The unsent work of one store. */
export default function UnsentGroup({ items, stop, fallbackTitle }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const outbox = useOutbox();
  const [unfolded, setUnfolded] = useState(false);
  const title = stop?.store.name ?? fallbackTitle;
  const shown = [...items]
    .sort((a, b) => rankOf(a) - rankOf(b))
    .slice(0, unfolded ? undefined : SHOWN_AT_FIRST);
  // The rest fail with it, and would only repeat its reason.
  const firstFailed = shown.find((item) => item.trouble && stateOf(item) !== "refused");

  return (
    <ListGroup>
      <View style={styles.head}>
        <SectionTitle
          title={title}
          hint={stop && format.nearDay(stop.visit.date)}
          trailing={
            items.some(({ trouble }) => trouble) && (
              <Button
                compact
                variant="outlined"
                icon="refresh"
                label={t("unsent.retry")}
                spokenLabel={t("unsent.retryAt", { store: title })}
                onPress={() => outbox.retry(items.map(({ id }) => id))}
              />
            )
          }
        />
      </View>
      {shown.map((item) => (
        <UnsentItem
          key={item.id}
          item={item}
          templates={stop?.templates ?? []}
          explained={stateOf(item) === "refused" || item === firstFailed}
        />
      ))}
      {shown.length < items.length && (
        <Button
          compact
          variant="text"
          label={t("unsent.showAll", { count: items.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  head: {
    backgroundColor: colors.hover,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
