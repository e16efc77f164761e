import type { MonthState } from "@shelftrail/domain/api/months";
import { Pill } from "../../components";
import { useTexts } from "../../hooks";

export default function MonthPill({ state: { closedAt, ended } }: { state: MonthState }) {
  const t = useTexts("statements");
  if (closedAt) return <Pill tone="success" label={t("state.closed")} />;
  return (
    <Pill tone={ended ? "waiting" : "info"} label={t(ended ? "state.ended" : "state.running")} />
  );
}
