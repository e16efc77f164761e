import { useMemo, useState } from "react";
import { DataList, Meter, Note, ResultDialog, Screen, toast } from "../../components";
import { useAppSelector, useIsOnline, useTexts } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import { useOutbox } from "../../hooks/useOutbox";
import { useUnsent } from "../../hooks/useUnsent";
import { itemsByVisit } from "../../services/outbox/agenda";
import { stateOf } from "../../services/outbox/format";
import OthersNote from "./unsent/OthersNote";
import UnsentGroup from "./unsent/UnsentGroup";

function UploadMeter({ photosLeft }: { photosLeft: number }) {
  const t = useTexts("field");
  const upload = useAppSelector(({ outbox }) => outbox.upload);
  return (
    upload && (
      <Meter label={t("unsent.sendingPhoto", { count: photosLeft })} value={upload.fraction} />
    )
  );
}

export default function UnsentWorkScreen() {
  const t = useTexts("field");
  const online = useIsOnline();
  const outbox = useOutbox();
  const { agenda, work } = useAgenda();
  const { items, drafts } = work;
  const { waiting, flagged, unreadable, total } = useUnsent();
  const sendable = waiting + flagged;
  const sending = useAppSelector((state) => state.outbox.sending);
  const isShared = useAppSelector((state) => state.outbox.othersUnsent > 0);
  const groups = useMemo(() => itemsByVisit(items), [items]);
  const visitIds = [...new Set([...groups.keys(), ...drafts.map(({ visitId }) => visitId)])];
  const [result, setResult] = useState<{ sent: number; left: number }>();

  async function sendAll() {
    if (!online) return toast.error(t("common:failure.network"));
    await outbox.sendAll();
    const left = outbox.state().unsent.total;
    if (left > 0) setResult({ sent: Math.max(0, total - left), left });
  }

  return (
    <Screen
      narrow
      scroll={false}
      title={t("common:frame.unsentWork")}
      subtitle={total > 0 ? t("unsent.count", { count: total }) : undefined}
      mainAction={
        sendable > 0 && {
          label: t("unsent.sendAll"),
          icon: "cloud-upload-outline",
          busy: sending,
          onPress: sendAll,
        }
      }
    >
      <DataList
        items={visitIds.map((visitId) => ({ visitId }))}
        keyOf={({ visitId }) => visitId ?? "documents"}
        renderCard={({ visitId }) => (
          <UnsentGroup
            items={groups.get(visitId) ?? []}
            stop={agenda.stops.get(visitId ?? "")}
            fallbackTitle={t(visitId ? "visit.title" : "common:sections.documents")}
          />
        )}
        onRefresh={outbox.sendAll}
        header={
          <>
            <OthersNote />
            {!online && sendable > 0 && (
              <Note message={t(sendable < total ? "unsent.offlineSome" : "unsent.offlineHint")} />
            )}
            {unreadable > 0 && (
              <Note tone="warning" message={t("unsent.unreadable", { count: unreadable })} />
            )}
            <UploadMeter
              photosLeft={
                items.filter((item) => item.kind === "photo" && stateOf(item) === "waiting").length
              }
            />
          </>
        }
        empty={
          work.ready && total === 0
            ? {
                icon: "cloud-check-outline",
                tone: "success",
                title: t(isShared ? "unsent.ownSent" : "unsent.empty"),
                message: isShared ? undefined : t("unsent.emptyHint"),
              }
            : undefined
        }
      />
      {result && (
        <ResultDialog
          tone="waiting"
          title={t("unsent.partly")}
          message={t("unsent.partlyHint")}
          totals={[
            { label: t("unsent.sent"), value: result.sent, tone: "success" },
            { label: t("unsent.left"), value: result.left, tone: "waiting" },
          ]}
          onClose={() => setResult(undefined)}
        />
      )}
    </Screen>
  );
}
