import { badgeUnknown, checkBadge, type BadgeVerdict } from "@shelftrail/domain/api/badges";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Avatar, Awaited, Column, Icon, Note, Row, SkeletonBlock } from "../../components";
import { BADGE_LOOKS } from "../../constants/badgeLooks";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing, tones } from "../../constants/theme";
import { useApiQuery, useFormat, useTexts } from "../../hooks";
import { isRefusal } from "../../services/api/errors";

function Sign({
  status,
  id,
  children,
}: PropsWithChildren<{ status: keyof typeof BADGE_LOOKS; id: string }>) {
  const t = useTexts("badge");
  const { tone, icon } = BADGE_LOOKS[status];
  return (
    <View style={[sharedStyles.card, styles.card]}>
      <View
        accessible
        role="alert"
        style={[sharedStyles.centred, styles.sign, { backgroundColor: tones[tone].fill }]}
      >
        <Icon name={icon} size={64} color={colors.onFill} />
        <AppText variant="count" onFill centred style={styles.word}>
          {t(`status.${status}`)}
        </AppText>
        <AppText onFill bold numberOfLines={1} style={styles.id}>
          {id}
        </AppText>
      </View>
      <Column gap={spacing.sm} style={styles.details}>
        {children}
      </Column>
    </View>
  );
}

function Holder({
  verdict: { name, role, photoUrl, validUntil, status },
}: {
  verdict: BadgeVerdict;
}) {
  const t = useTexts("badge");
  const format = useFormat();
  if (!name || !role || !validUntil)
    return <Note tone="waiting" icon="domain" message={t("check.foreign")} />;
  return (
    <Row gap={spacing.md}>
      <Avatar name={name} url={photoUrl} size={88} />
      <Column fill gap={2}>
        <AppText variant="title">{name}</AppText>
        <AppText variant="small">{t(`common:role.${role}`)}</AppText>
        {status !== "revoked" && (
          <AppText variant="small">
            {t(`check.${status}`, { day: format.day(validUntil, "dated") })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export default function Verdict({ id, token }: { id: string; token?: string }) {
  const t = useTexts("badge");
  const format = useFormat();
  const query = useApiQuery(checkBadge, { params: { id }, query: { token } }, { staleTime: 0 });

  if (isRefusal(query.error, badgeUnknown)) {
    return (
      <Sign status={token ? "forged" : "unknown"} id={id}>
        <AppText centred>{t(token ? "check.forged" : "check.mistyped")}</AppText>
      </Sign>
    );
  }
  // An earlier "Valid" must never stand in for an answer that has not come.
  if (!query.isSuccess || !query.isFetchedAfterMount)
    return (
      <Awaited query={{ ...query, data: undefined }} skeleton={<SkeletonBlock height={280} />} />
    );
  return (
    <Sign status={query.data.status} id={query.data.id}>
      <Holder verdict={query.data} />
      <AppText variant="caption" muted centred>
        {t("verified", { when: format.dateTime(query.data.checkedAt) })}
      </AppText>
    </Sign>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  sign: { padding: spacing.md },
  word: { fontSize: 40, lineHeight: 48 },
  id: { letterSpacing: 2 },
  details: { padding: spacing.md },
});
