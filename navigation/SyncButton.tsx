import { useMutation } from "@tanstack/react-query";
import { IconButton, toast } from "../components";
import { useIsOnline, useServices, useTexts } from "../hooks";
import { useOutboxStatus } from "../hooks/useOutboxStatus";

/** Sends unsent work, which it counts, and then refreshes the screen. */
export default function SyncButton({ label }: { label: string }) {
  const t = useTexts("common");
  const { queries, online } = useServices();
  const { waiting, sendNow } = useOutboxStatus();
  const connected = useIsOnline();
  const sync = useMutation({
    async mutationFn() {
      await sendNow();
      if (online.isOnline()) await queries.invalidate();
      else toast.error(t("failure.network"));
    },
  });

  return (
    <IconButton
      icon="sync"
      label={label}
      count={waiting}
      busy={sync.isPending && connected}
      onPress={() => sync.mutate()}
    />
  );
}
