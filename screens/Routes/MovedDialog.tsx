import type { MovedStops } from "@shelftrail/domain/api/routes";
import { ListGroup, ListRow, ResultDialog } from "../../components";
import { useFormat, useTexts } from "../../hooks";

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
  const namesOn = (day: string) =>
    unplaced.filter(({ date }) => date === day).map(({ storeName }) => storeName);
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
      <ListGroup>
        {[...new Set(unplaced.map(({ date }) => date))].map((day) => (
          <ListRow key={day} title={format.day(day)} detail={namesOn(day).join(", ")} />
        ))}
      </ListGroup>
    </ResultDialog>
  );
}
