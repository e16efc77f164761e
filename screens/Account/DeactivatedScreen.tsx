import { useMutation } from "@tanstack/react-query";
import { Button, Note } from "../../components";
import { useSession, useSignOut, useTexts } from "../../hooks";
import { useOutboxStatus } from "../../hooks/useOutboxStatus";
import GuestFrame from "./GuestFrame";
import ProfileRefresher from "./ProfileRefresher";

/** All that a deactivated user sees. Behind it their outbox goes on sending. */
export default function DeactivatedScreen() {
  const t = useTexts("account");
  const { user, company } = useSession();
  const signOut = useSignOut();
  const { waiting, sendNow } = useOutboxStatus();
  const send = useMutation({ mutationFn: () => sendNow() });

  return (
    <GuestFrame
      title={t("deactivated.title")}
      message={t("deactivated.message", { company: company.name })}
    >
      <ProfileRefresher />
      {waiting > 0 && (
        <>
          <Note tone="waiting" message={t("deactivated.unsent", { count: waiting })} />
          <Button
            icon="cloud-upload-outline"
            label={t("deactivated.send")}
            busy={send.isPending}
            onPress={() => send.mutate()}
          />
        </>
      )}
      {waiting === 0 && user.role === "promoter" && (
        <Note tone="success" message={t("deactivated.allSent")} />
      )}
      <Button variant="outlined" label={t("common:signOut.action")} onPress={signOut} />
    </GuestFrame>
  );
}
