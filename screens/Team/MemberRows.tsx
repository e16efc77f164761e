import type { Member } from "@shelftrail/domain/api/users";
import { expiresSoon } from "@shelftrail/domain/rules/badge";
import {
  AppText,
  Avatar,
  Card,
  Column,
  Pill,
  Row,
  UserPill,
  Words,
  type TableColumn,
} from "../../components";
import { BADGE_LOOKS } from "../../constants/badgeLooks";
import { spacing } from "../../constants/theme";
import { useFormat, useIsWide, useTexts, useToday } from "../../hooks";

function Person({ member, detail }: { member: Member; detail: string | null }) {
  const inTable = useIsWide();
  return (
    <Row gap={12}>
      <Avatar name={member.name} url={member.photoUrl} />
      <Column fill gap={0}>
        <AppText variant={inTable ? "small" : "title"} bold numberOfLines={3}>
          {member.name}
        </AppText>
        <AppText variant="small" muted numberOfLines={1}>
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

/** What is amiss with someone's badge, or else the `otherwise` text. */
function BadgeRemarks({ member, otherwise }: { member: Member; otherwise?: string }) {
  const t = useTexts("team");
  const format = useFormat();
  const today = useToday();
  const { badge, status, pendingPhotoUrl } = member;
  if (status !== "active") return null;

  const remarks = [
    badge && badge.status !== "valid" && (
      <Pill
        key="ended"
        soft
        tone={BADGE_LOOKS[badge.status].tone}
        label={t(`badge.${badge.status}`)}
      />
    ),
    badge && expiresSoon(today, badge) && (
      <Pill
        key="ending"
        soft
        tone="waiting"
        label={t("badge.expires", { day: format.day(badge.validUntil, "short") })}
      />
    ),
    pendingPhotoUrl && <Pill key="photo" soft tone="info" label={t("photo.title")} />,
  ].filter(Boolean);
  if (remarks.length > 0)
    return (
      <Row wrap gap={spacing.xs}>
        {remarks}
      </Row>
    );
  return otherwise ? <AppText variant="small">{otherwise}</AppText> : null;
}

export function MemberCard({ member, onPress }: { member: Member; onPress(member: Member): void }) {
  const t = useTexts("common");
  return (
    <Card gap={spacing.sm} onPress={() => onPress(member)}>
      <Row wrap>
        <Words least={160}>
          <Person member={member} detail={t(`role.${member.role}`)} />
        </Words>
        {member.status !== "active" && <UserPill status={member.status} />}
      </Row>
      <BadgeRemarks member={member} />
    </Card>
  );
}

export function useMemberColumns(): TableColumn<Member>[] {
  const t = useTexts("team");
  const format = useFormat();
  const validity = ({ badge }: Member) =>
    badge ? t("badge.until", { day: format.day(badge.validUntil, "dated") }) : undefined;
  return [
    {
      title: t("labels.name"),
      flex: 3,
      render: (member) => <Person member={member} detail={member.email || member.phone} />,
    },
    { title: t("labels.role"), width: 100, render: ({ role }) => t(`common:role.${role}`) },
    { title: t("fields.supervisor"), flex: 1.3, render: ({ supervisorName }) => supervisorName },
    {
      title: t("common:sections.badge"),
      flex: 1.7,
      render: (member) => <BadgeRemarks member={member} otherwise={validity(member)} />,
    },
    {
      title: t("fields.lastContact"),
      flex: 1.1,
      render: ({ lastContactAt }) => lastContactAt && format.ago(lastContactAt),
    },
    { title: t("fields.status"), width: 88, render: ({ status }) => <UserPill status={status} /> },
  ];
}
