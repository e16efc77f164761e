import { resendInvitation, type Member } from "@shelftrail/domain/api/users";
import { Avatar, ContextCard, Note } from "../../components";
import { useApiMutation, useFormat, useTexts } from "../../hooks";
import BadgePanel from "./BadgePanel";
import PhotoReview from "./PhotoReview";

interface Props {
  member: Member;
  isAdmin: boolean;
  onMakeLink(): void;
}

/** How someone stands, with what can be done about it at once, without saving the form. */
export default function MemberOverview({ member, isAdmin, onMakeLink }: Props) {
  const t = useTexts("team");
  const format = useFormat();
  const resend = useApiMutation(resendInvitation, { success: t("invite.sent"), invalidates: [] });
  const { id, email, status, badge, supervisorName, lastContactAt, pendingPhotoUrl } = member;
  const remarks = [
    supervisorName && t("member.supervisedBy", { name: supervisorName }),
    lastContactAt && t("member.seen", { when: format.ago(lastContactAt) }),
  ];

  return (
    <>
      <ContextCard
        leading={<Avatar name={member.name} url={member.photoUrl} size={64} />}
        title={t(`common:role.${member.role}`)}
        detail={[email, member.phone].filter(Boolean).join("\n")}
        note={remarks.filter(Boolean).join("\n")}
      />
      {status === "pending" && (
        <Note
          tone="waiting"
          message={t(email ? "invite.waiting" : "invite.needsLink")}
          action={
            isAdmin && {
              label: t(email ? "invite.resend" : "link.make"),
              busy: resend.isPending,
              onPress: email ? () => resend.mutate({ params: { id } }) : onMakeLink,
            }
          }
        />
      )}
      {status === "inactive" && (
        <Note tone="neutral" message={t(member.erasedAt ? "member.erased" : "member.inactive")} />
      )}
      {status === "active" && pendingPhotoUrl && (
        <PhotoReview member={member} photoUrl={pendingPhotoUrl} />
      )}
      {badge && (
        <BadgePanel badge={badge} name={member.name} managed={isAdmin && status === "active"} />
      )}
    </>
  );
}
