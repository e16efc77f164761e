import { useMemo, useState } from "react";
import { DataList, Meter, Note, ResultDialog, Screen, toast } from "../../components";
import { useAppSelector, useIsOnline, useTexts } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import { useOutbox } from "../../hooks/useOutbox";
import { itemsByVisit } from "../../services/outbox/agenda";
import { stateOf } from "../../services/outbox/format";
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
  const { items } = work;
  const sending = useAppSelector((state) => state.outbox.sending);
  const unreadable = useAppSelector((state) => state.outbox.unreadable);
  const groups = useMemo(() => [...itemsByVisit(items)], [items]);
  const [result, setResult] = useState<{ sent: number; left: number }>();

  async function sendAll() {
    if (!online) return toast.error(t("common:failure.network"));
    await outbox.sendAll();
    const left = outbox.state().items.length;
    if (left > 0) setResult({ sent: Math.max(0, items.length - left), left });
  }

  return (
    <Screen
      narrow
      scroll={false}
      title={t("common:frame.unsentWork")}
      subtitle={items.length > 0 ? t("unsent.count", { count: items.length }) : undefined}
      mainAction={
        items.some((item) => stateOf(item) !== "refused") && {
          label: t("unsent.sendAll"),
          icon: "cloud-upload-outline",
          busy: sending,
          onPress: sendAll,
        }
      }
    >
      <DataList
        items={groups}
        keyOf={([visitId]) => visitId ?? "documents"}
        renderCard={([visitId, group]) => (
          <UnsentGroup
            items={group}
            stop={agenda.stops.get(visitId ?? "")}
            fallbackTitle={t(visitId ? "visit.title" : "common:sections.documents")}
          />
        )}
        onRefresh={outbox.sendAll}
        header={
          <>
            {!online && items.length > 0 && <Note message={t("unsent.offlineHint")} />}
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
          work.ready && unreadable === 0
            ? {
                icon: "cloud-check-outline",
                tone: "success",
                title: t("unsent.empty"),
                message: t("unsent.emptyHint"),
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
