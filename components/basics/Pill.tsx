import type { RouteStatus } from "@shelftrail/domain/api/routes";
import type { UserStatus } from "@shelftrail/domain/api/users";
import type { ExceptionKind, VisitStatus } from "@shelftrail/domain/api/visits";
import { StyleSheet, View } from "react-native";
import { EXCEPTION_TONES, ROUTE_TONES, USER_TONES, VISIT_TONES } from "../../constants/statusTones";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, spacing, tones, type Tone } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { IconName } from "../../types/ui";
import AppText from "./AppText";
import Icon from "./Icon";

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Tinted, for a remark beside a solid status. */
  soft?: boolean;
}

export default function Pill({ label, tone = "neutral", icon, soft }: Props) {
  const color = soft ? tones[tone].ink : colors.onFill;
  return (
    <View style={styles.unstretched}>
      <View style={[styles.pill, { backgroundColor: tones[tone][soft ? "tint" : "fill"] }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="caption" bold centred style={[sharedStyles.shrink, { color }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function VisitPill({ status }: { status: VisitStatus }) {
  return <Pill label={useTexts("common")(`visitStatus.${status}`)} tone={VISIT_TONES[status]} />;
}

export function RoutePill({ status }: { status: RouteStatus | "ended" }) {
  return <Pill label={useTexts("common")(`routeStatus.${status}`)} tone={ROUTE_TONES[status]} />;
}

export function UserPill({ status }: { status: UserStatus }) {
  return <Pill label={useTexts("common")(`userStatus.${status}`)} tone={USER_TONES[status]} />;
}

export function ExceptionPill({ kind }: { kind: ExceptionKind }) {
  return (
    <Pill soft label={useTexts("common")(`exceptionKind.${kind}`)} tone={EXCEPTION_TONES[kind]} />
  );
}

const styles = StyleSheet.create({
  unstretched: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    alignItems: "center",
    borderRadius: radii.control,
    flexDirection: "row",
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
  },
});
