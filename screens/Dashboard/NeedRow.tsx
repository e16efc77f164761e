import { useNavigation } from "@react-navigation/native";
import { isOutOfTouch } from "@shelftrail/domain/rules/attention";
import { StyleSheet } from "react-native";
import { AppText, Avatar, Button, Column, Pill, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing, type Tone } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { storeLabel } from "../Reports/storeLabel";
import LastContact from "./LastContact";
import type { Need } from "./needs";
import { CallButton, CoverButton, type Watching } from "./Remedies";

const TONES: Record<Need["kind"], Tone> = {
  late: "error",
  refused: "warning",
  behind: "warning",
  silent: "waiting",
  skipped: "neutral",
};

export default function NeedRow({
  need: { kind, day, stop },
  ...watching
}: Watching & { need: Need }) {
  const t = useTexts("reports");
  const format = useFormat();
  const navigation = useNavigation();
  const silent = isOutOfTouch(day, watching.moment);

  function facts() {
    if (stop) {
      const why = [stop.reason, stop.note].filter(Boolean).join(" · ");
      return `${storeLabel(stop.storeName, stop.storeBranch)}: ${why}`;
    }
    if (kind === "late") {
      const store = storeLabel(day.dueStoreName, day.dueStoreBranch);
      return t(silent ? "attention.lateSilent" : "attention.lateInTouch", {
        store,
        time: day.dueAt,
      });
    }
    return [
      kind === "behind" && t("attention.behindBy", { time: format.duration(day.overdueMin ?? 0) }),
      day.pending > 0 && t("attention.left", { count: day.pending }),
      day.atStoreName &&
        t(silent ? "attention.lastAt" : "promoters.at", {
          store: storeLabel(day.atStoreName, day.atStoreBranch),
        }),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <Row wrap style={styles.row}>
      <Row top gap={12} style={styles.words}>
        <Avatar name={day.promoterName} url={day.promoterPhotoUrl} />
        <Column fill gap={2}>
          <Row wrap lineGap={2}>
            <AppText bold style={sharedStyles.shrink}>
              {day.promoterName}
            </AppText>
            <Pill soft tone={TONES[kind]} label={t(`attention.${kind}`)} />
          </Row>
          <AppText variant="small" numberOfLines={4}>
            {facts()}
          </AppText>
          {!stop && <LastContact at={day.lastContactAt} silent={silent} />}
        </Column>
      </Row>
      <Row wrap style={styles.actions}>
        <CallButton day={day} />
        {stop ? (
          <>
            <Button
              compact
              variant="outlined"
              label={t("attention.open")}
              spokenLabel={`${t("visit.open")}: ${stop.storeName}`}
              onPress={() => navigation.navigate("VisitDetailScreen", { visitId: stop.visitId })}
            />
            <Button
              compact
              variant="outlined"
              label={t("visit.reschedule")}
              spokenLabel={`${t("visit.reschedule")}: ${stop.storeName}`}
              onPress={() => watching.onPlace({ kind: "visits", visitIds: [stop.visitId] })}
            />
          </>
        ) : (
          <CoverButton day={day} {...watching} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  words: { flexBasis: 280, flexGrow: 1000, flexShrink: 1 },
  actions: { flexGrow: 1, flexShrink: 1, justifyContent: "flex-end" },
});
