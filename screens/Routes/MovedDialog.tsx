import type { MovedStops } from "@shelftrail/domain/api/routes";
import { useState } from "react";
import { ResultDialog } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import HiddenDrafts from "../Placing/HiddenDrafts";
import PlaceDialog from "../Placing/PlaceDialog";
import StoreLines from "./StoreLines";

/** Whether a move left anything for the office to see to. */
export const needsAttention = ({ unplaced, drafts }: MovedStops) =>
  unplaced.length + drafts.length > 0;

interface Props {
  result: MovedStops;
  /** Why stops were left. By default, for want of room. */
  message?: string;
  onClose(): void;
}

/** Names the stops that a move left behind, and the drafts that keep others off the phones. */
export default function MovedDialog({
  result: { moved, unplaced, drafts },
  message,
  onClose,
}: Props) {
  const t = useTexts("routes");
  const format = useFormat();
  const [placing, setPlacing] = useState(false);
  const count = unplaced.length;
  if (placing) {
    const visitIds = unplaced.map(({ visitId }) => visitId);
    return <PlaceDialog what={{ kind: "visits", visitIds }} onClose={onClose} />;
  }

  return (
    <ResultDialog
      tone="warning"
      title={
        count > 0 ? t("move.leftTitle", { count }) : t("move.draftsTitle", { count: drafts.length })
      }
      message={count > 0 ? (message ?? t("move.noRoom")) : undefined}
      totals={[
        { label: t("move.moved"), value: moved },
        { label: t("move.left"), value: count, tone: count > 0 ? "warning" : undefined },
      ]}
      action={count > 0 && { label: t("place.title"), onPress: () => setPlacing(true) }}
      onClose={onClose}
    >
      <HiddenDrafts drafts={drafts} onLeave={onClose} />
      {[...new Set(unplaced.map(({ date }) => date))].map((day) => (
        <StoreLines
          key={day}
          title={format.day(day)}
          stops={unplaced.filter(({ date }) => date === day)}
        />
      ))}
    </ResultDialog>
  );
}
