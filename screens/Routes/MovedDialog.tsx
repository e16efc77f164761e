import type { MovedStops } from "@shelftrail/domain/api/routes";
import { ResultDialog } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import StoreLines from "./StoreLines";

interface Props {
  result: MovedStops;
  /** Why stops were left. By default, for want of room. */
  message?: string;
  onClose(): void;
}

/** Names the stops that a move left behind. */
export default function MovedDialog({ result: { moved, unplaced }, message, onClose }: Props) {
  const t = useTexts("routes");
  const format = useFormat();
  return (
    <ResultDialog
      tone="warning"
      title={t("move.leftTitle", { count: unplaced.length })}
      message={message ?? t("move.noRoom")}
      totals={[
        { label: t("move.moved"), value: moved },
        { label: t("move.left"), value: unplaced.length, tone: "warning" },
      ]}
      onClose={onClose}
    >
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
