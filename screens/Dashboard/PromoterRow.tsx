import { StyleSheet } from "react-native";
import { AppText, Avatar, Column, Icon, Meter, Row, Touchable } from "../../components";
import { VISIT_TONES } from "../../constants/statusTones";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useFormat, useTexts, useToday } from "../../hooks";
import RouteStops, { type RouteDay } from "./RouteStops";
import { hasStarted, tallyOf, WORKED_STATUSES } from "./tally";

function LastContact({ at, silent }: { at: string | null; silent: boolean }) {
  const t = useTexts("reports");
  const format = useFormat();
  const today = useToday();

  function words() {
    if (!at) return t("promoters.never");
    if (!silent) return t("promoters.contact", { when: format.ago(at) });
    return t("promoters.silent", {
      when: format.dayOf(at) === today ? format.time(at) : format.dateTime(at),
    });
  }

  return (
    <Row gap={4} style={sharedStyles.shrink}>
      {silent && <Icon name="cloud-off-outline" size={14} tone="waiting" />}
      <AppText
        variant="caption"
        bold={silent}
        tone={silent ? "waiting" : "neutral"}
        style={sharedStyles.shrink}
      >
        {words()}
      </AppText>
    </Row>
  );
}

interface Props extends RouteDay {
  open: boolean;
  onToggle(): void;
}

/** One promoter's day. It opens to show the stops. */
export default function PromoterRow({ route, date, silent, open, onToggle }: Props) {
  const t = useTexts("reports");
  const today = useToday();
  const tally = tallyOf([route]);
  const [first, ...more] = WORKED_STATUSES.map((status) => ({
    value: tally[status] / tally.planned,
    tone: VISIT_TONES[status],
  }));

  function whereabouts() {
    if (route.atStoreName) return t("promoters.at", { store: route.atStoreName });
    if (route.status === "done") return t("promoters.finished");
    if (!hasStarted(route)) return t("promoters.notStarted");
    return t(date < today ? "promoters.ended" : "promoters.between");
  }
  const counts = (["checked_in", "skipped", "missed"] as const).flatMap((status) =>
    tally[status] > (status === "checked_in" && route.atStoreName ? 1 : 0)
      ? t(`promoters.${status}`, { count: tally[status] })
      : [],
  );

  return (
    <>
      <Touchable
        aria-expanded={open}
        onPress={onToggle}
        hoverColor={colors.hover}
        style={styles.row}
      >
        <Avatar name={route.promoterName} url={route.promoterPhotoUrl} />
        <Column fill gap={spacing.xs}>
          <Row>
            <AppText bold numberOfLines={2} style={sharedStyles.fill}>
              {route.promoterName}
            </AppText>
            <AppText variant="small" bold>
              {tally.done}/{tally.planned}
            </AppText>
          </Row>
          <Meter
            thin
            label={t("day.done", { done: tally.done, count: tally.planned })}
            {...first}
            more={more}
          />
          <Row wrap spread lineGap={2}>
            <AppText
              variant="caption"
              tone={route.atStoreName ? "info" : undefined}
              style={sharedStyles.shrink}
            >
              {[whereabouts(), ...counts].join(" · ")}
            </AppText>
            <LastContact at={route.lastContactAt} silent={silent} />
          </Row>
        </Column>
        <Icon name={open ? "chevron-up" : "chevron-down"} tone="neutral" />
      </Touchable>
      {open && <RouteStops route={route} date={date} silent={silent} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    outlineOffset: -2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
