import { getMyBadge } from "@shelftrail/domain/api/badges";
import { badgeStatusOn } from "@shelftrail/domain/rules/badge";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { useApiQuery, useSession, useToday } from "../../hooks";
import { useKeptFile } from "../../hooks/useKeptFile";

const RECHECK_MS = 30 * MINUTE_MS;

/** The user's badge and its photo, both kept on the device, with its status as the device knows it. */
export function useOwnBadge() {
  const { user } = useSession();
  const today = useToday();
  const query = useApiQuery(getMyBadge, {}, { persist: true, refetchInterval: RECHECK_MS });
  const kept = useKeptFile(query.data?.photoUrl ?? null);
  // The server refuses a deactivated user's reads, so their saved badge would stay as it was.
  const badge = query.data && {
    ...query.data,
    status: user.status === "active" ? badgeStatusOn(today, query.data) : ("revoked" as const),
  };
  return { query, badge, photo: kept.data ?? (kept.isError ? badge?.photoUrl : null) ?? null };
}
