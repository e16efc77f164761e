import { useNavigation } from "@react-navigation/native";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconDisc, ListGroup, SectionTitle } from "../../../components";
import { colors, spacing } from "../../../constants/theme";
import { useFormat, useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import { stateOf, type OutboxItem } from "../../../services/outbox/format";
import { stepOf, type Stop } from "../../../services/outbox/stop";
import { isSecondRecord } from "../../../services/outbox/unsent";
import UnsentItem from "./UnsentItem";
import UnsentLine from "./UnsentLine";

const SHOWN_AT_FIRST = 8;

/** What needs a decision comes first, and photos last, as they are sent. */
const rankOf = (item: OutboxItem) =>
  stateOf(item) === "refused" ? 0 : item.kind === "change" ? 1 : 2;

/** A step's hundreds of products are one line, and so is a visit that another phone had ended. */
function lineOf(item: OutboxItem) {
  if (isSecondRecord(item)) return "second record";
  if (item.kind !== "change" || item.change.type !== "product" || item.stuck) return item.id;
  return [item.change.templateId, item.change.stepId, stateOf(item), item.trouble?.code].join();
}

interface Props {
  items: OutboxItem[];
  stop: Stop | undefined;
  fallbackTitle: string;
}

/** The unsent work of one store. */
export default function UnsentGroup({ items, stop, fallbackTitle }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const [unfolded, setUnfolded] = useState(false);
  const title = stop?.store.name ?? fallbackTitle;
  const lines = [...groupBy(items, lineOf).values()].sort(([a], [b]) => rankOf(a) - rankOf(b));
  const shown = lines.slice(0, unfolded ? undefined : SHOWN_AT_FIRST);
  // The rest fail with it, and would only repeat its reason.
  const firstFailed = shown.find(([item]) => item.trouble && stateOf(item) !== "refused");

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
      {stop?.drafts.map((draft) => (
        <UnsentLine
          key={draft.templateId + draft.stepId}
          leading={<IconDisc name="form-textbox" />}
          title={stepOf(stop.templates, draft)?.label ?? t("unsent.kind.answer")}
          state="typed"
          cause={t("unsent.typedCause")}
        >
          <Button
            compact
            variant="text"
            label={t("unsent.openVisit")}
            onPress={() => navigation.navigate("VisitScreen", { visitId: draft.visitId })}
          />
        </UnsentLine>
      ))}
      {shown.map((line) => (
        <UnsentItem
          key={line[0].id}
          items={line}
          templates={stop?.templates ?? []}
          day={stop?.visit.date}
          explained={stateOf(line[0]) === "refused" || line === firstFailed}
        />
      ))}
      {shown.length < lines.length && (
        <Button
          compact
          variant="text"
          label={t("unsent.showAll", { count: lines.length })}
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
