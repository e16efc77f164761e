import type { Badge } from "@shelftrail/domain/api/badges";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText, Column, Icon, MediaImage, Row } from "../../components";
import { BADGE_LOOKS } from "../../constants/badgeLooks";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, shadows, spacing, tones } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import DoorCode from "./DoorCode";

const PHOTO = { height: 138, width: 116 };

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <AppText variant="caption" muted>
        {label}
      </AppText>
      <AppText variant="title" selectable>
        {value}
      </AppText>
    </View>
  );
}

/** The coloured top of the card, with the slot by which a plastic one would hang. */
function Masthead({ companyName }: { companyName: string }) {
  return (
    <View style={styles.masthead}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          aria-hidden
        >
          <Path d="M0 0H100V86Q50 110 0 92Z" fill={colors.action} />
          <Path d="M0 0H100V64Q55 104 0 86Z" fill={colors.heading} />
        </Svg>
      </View>
      <View style={styles.slot} />
      <AppText variant="heading" onFill centred numberOfLines={2}>
        {companyName}
      </AppText>
    </View>
  );
}

export default function IdCard({ badge, photo }: { badge: Badge; photo: string | null }) {
  const t = useTexts("badge");
  const format = useFormat();
  const { tone, icon } = BADGE_LOOKS[badge.status];
  const silhouette = <Icon name="account" size={84} color={colors.line} />;

  return (
    <View style={styles.card}>
      <Masthead companyName={badge.companyName} />
      <View style={[sharedStyles.centred, styles.photo]}>
        {photo ? (
          <MediaImage
            url={photo}
            thumb
            label={t("photoOf", { name: badge.name })}
            fallback={silhouette}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          silhouette
        )}
      </View>
      <Column gap={0} style={styles.holder}>
        <AppText variant="heading" centred>
          {badge.name}
        </AppText>
        <AppText variant="small" bold centred tone="info" style={styles.role}>
          {t(`common:role.${badge.role}`)}
        </AppText>
      </Column>
      <Row wrap gap={spacing.xs} style={styles.proof}>
        <DoorCode link={badge.qr} />
        <Column gap={spacing.sm} style={styles.facts}>
          <Fact label={t("id")} value={badge.id} />
          <Fact label={t("issued")} value={format.day(badge.issuedAt, "dated")} />
          <Fact label={t("validUntil")} value={format.day(badge.validUntil, "dated")} />
        </Column>
      </Row>
      <Row style={[styles.status, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} size={30} color={colors.onFill} />
        <View style={sharedStyles.shrink}>
          <AppText variant="title" onFill>
            {t(`status.${badge.status}`)}
          </AppText>
          <AppText variant="caption" onFill>
            {t("verified", { when: format.dateTime(badge.checkedAt, "dated") })}
          </AppText>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.dialog,
    boxShadow: shadows.floating,
    overflow: "hidden",
  },
  masthead: {
    alignItems: "center",
    gap: 8,
    paddingBottom: 90,
    paddingHorizontal: spacing.md,
    paddingTop: 12,
  },
  slot: { backgroundColor: colors.screen, borderRadius: radii.round, height: 10, width: 56 },
  photo: {
    ...PHOTO,
    alignSelf: "center",
    backgroundColor: tones.neutral.tint,
    borderColor: colors.card,
    borderRadius: radii.dialog,
    borderWidth: 4,
    boxShadow: shadows.raised,
    marginTop: -80,
    overflow: "hidden",
  },
  holder: { padding: spacing.sm },
  role: { letterSpacing: 1.5, textTransform: "uppercase" },
  proof: { borderColor: colors.faintLine, borderTopWidth: 1, justifyContent: "center" },
  facts: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  status: { justifyContent: "center", paddingHorizontal: spacing.sm, paddingVertical: 8 },
});
