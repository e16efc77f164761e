import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Button, Note } from "../../components";
import { useSession, useSignOut, useTexts } from "../../hooks";
import { useOutboxStatus } from "../../hooks/useOutboxStatus";
import EraseDialog from "./EraseDialog";
import GuestFrame from "./GuestFrame";
import ProfileRefresher from "./ProfileRefresher";

/** All that is left after deactivation or "Sign out everywhere". Behind it the outbox goes on sending. */
export function DeactivatedScreen() {
  const t = useTexts("account");
  const { user, company, signedOut } = useSession();
  const cause = signedOut ? "signedOut" : "deactivated";
  const [erasing, setErasing] = useState(false);
  const signOut = useSignOut();
  const { waiting, sendNow } = useOutboxStatus();
  const send = useMutation({ mutationFn: () => sendNow() });

  return (
    <GuestFrame
      title={t(`${cause}.title`)}
      message={t(`${cause}.message`, { company: company.name })}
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
      <Button
        variant="outlined"
        label={t(signedOut ? "signedOut.action" : "common:signOut.action")}
        onPress={signOut}
      />
      {!signedOut && waiting === 0 && user.role === "promoter" && (
        <Button
          variant="text"
          compact
          danger
          label={t("erase.title")}
          onPress={() => setErasing(true)}
        />
      )}
      {erasing && <EraseDialog onClose={() => setErasing(false)} />}
    </GuestFrame>
  );
}
