import type { MovedStops } from "@shelftrail/domain/api/routes";
import { useTexts } from "../../hooks";
import DayLinks from "../Week/DayLinks";

/** The drafts in which published stops now lie. */
export default function HiddenDrafts({
  drafts,
  onLeave,
}: Pick<MovedStops, "drafts"> & { onLeave(): void }) {
  const message = useTexts("routes")("move.draftHint");
  return <DayLinks days={drafts.map((draft) => ({ ...draft, message }))} onLeave={onLeave} />;
}
