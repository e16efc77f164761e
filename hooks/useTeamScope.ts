import { listUsers } from "@shelftrail/domain/api/users";
import { useApiQuery } from "./useApiQuery";
import { useSession } from "./useSession";

/**
 * Reads a screen's `team` parameter, "mine" or "all". A supervisor starts with their own team,
 * and whoever has none sees everyone.
 */
export function useTeamScope(team: string | undefined) {
  const { user } = useSession();
  const members = useApiQuery(
    listUsers,
    { query: { supervisorId: user.id, limit: 1 } },
    { persist: true },
  );
  const hasTeam = Boolean(members.data?.items.length);
  const mine = hasTeam && (team ? team === "mine" : user.role === "supervisor");
  return {
    hasTeam,
    supervisorId: mine ? user.id : undefined,
    /** False until it is known whose work to ask for. */
    ready: members.data !== undefined || members.failureCount > 0 || members.errorUpdateCount > 0,
  };
}
