import { reissueBadge, renewBadge, revokeBadge } from "@shelftrail/domain/api/badges";
import type { BadgeSummary } from "@shelftrail/domain/api/badgeSummary";
import { expiresSoon } from "@shelftrail/domain/rules/badge";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, Column, Note, Pill, Row } from "../../components";
import { BADGE_LOOKS } from "../../constants/badgeLooks";
import { useApiMutation, useConfirm, useFormat, useTexts, useToday } from "../../hooks";

interface Props {
  badge: BadgeSummary;
  /** The holder's. */
  name: string;
}

function BadgeActions({ badge, name }: Props) {
  const t = useTexts("team");
  const confirm = useConfirm();
  const renew = useApiMutation(renewBadge, { success: t("badge.renewed") });
  const revoke = useApiMutation(revokeBadge, { success: t("badge.revoked") });
  const reissue = useApiMutation(reissueBadge, { success: t("badge.reissued") });
  const request = { params: { id: badge.id } };
  const revoked = badge.status === "revoked";
  const agrees = (action: "revoke" | "reissue") =>
    confirm({
      title: t(`badge.${action}Title`),
      message: t(`badge.${action}Message`, { name }),
      confirmLabel: t(`badge.${action}`),
      danger: true,
    });
  const look = { variant: "outlined", compact: true, style: styles.button } as const;

  return (
    <Row wrap>
      {!revoked && (
        <>
          <Button
            {...look}
            label={t("badge.renew")}
            busy={renew.isPending}
            onPress={() => renew.mutate(request)}
          />
          <Button
            {...look}
            danger
            label={t("badge.revoke")}
            busy={revoke.isPending}
            onPress={async () => (await agrees("revoke")) && revoke.mutate(request)}
          />
        </>
      )}
      <Button
        {...look}
        label={t("badge.reissue")}
        busy={reissue.isPending}
        onPress={async () => (revoked || (await agrees("reissue"))) && reissue.mutate(request)}
      />
    </Row>
  );
}

export default function BadgePanel({ badge, name, managed }: Props & { managed: boolean }) {
  const t = useTexts("team");
  const statusLabel = useTexts("badge")(`status.${badge.status}`);
  const format = useFormat();
  const dates = {
    issued: format.day(badge.issuedAt, "dated"),
    until: format.day(badge.validUntil, "dated"),
  };
  return (
    <Card
      title={t("common:sections.badge")}
      trailing={<Pill {...BADGE_LOOKS[badge.status]} label={statusLabel} />}
    >
      <Column gap={2}>
        <AppText variant="heading" selectable style={styles.id}>
          {badge.id}
        </AppText>
        <AppText variant="small" muted>
          {t(badge.status === "revoked" ? "badge.issued" : "badge.dates", dates)}
        </AppText>
      </Column>
      {expiresSoon(useToday(), badge) && (
        <Note tone="waiting" message={t("badge.expires", { day: dates.until })} />
      )}
      {managed && <BadgeActions badge={badge} name={name} />}
    </Card>
  );
}

const styles = StyleSheet.create({ id: { letterSpacing: 2 }, button: { flexGrow: 1 } });
