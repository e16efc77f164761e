import { VISITS_NAMED_AT_ONCE } from "@shelftrail/domain/api/placements";
import UrgentDialog from "./UrgentDialog";
import VisitsDialog from "./VisitsDialog";

export type ToPlace =
  /** The pending stops of a promoter who has not come. */
  | { kind: "cover"; promoterId: string; name: string; date: string }
  /** Pending, skipped or missed ones. */
  | { kind: "visits"; visitIds: readonly string[] }
  /** Those of promoters who are absent or have left. */
  | { kind: "waiting"; promoterId?: string; supervisorId?: string }
  | { kind: "urgent" };

/** Suggests a promoter for each visit, and changes nothing until the supervisor accepts. */
export default function PlaceDialog({ what, onClose }: { what: ToPlace; onClose(): void }) {
  switch (what.kind) {
    case "urgent":
      return <UrgentDialog onClose={onClose} />;
    case "cover":
      return (
        <VisitsDialog
          query={{ promoterId: what.promoterId, date: what.date }}
          noShow={what}
          onClose={onClose}
        />
      );
    case "visits":
      return (
        <VisitsDialog
          query={{ visitIds: what.visitIds.slice(0, VISITS_NAMED_AT_ONCE).join() }}
          onClose={onClose}
        />
      );
    case "waiting":
      return (
        <VisitsDialog
          query={{ promoterId: what.promoterId, supervisorId: what.supervisorId }}
          onClose={onClose}
        />
      );
  }
}
