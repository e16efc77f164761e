import { getMyBadge } from "@shelftrail/domain/api/badges";
import { badgeStatusOn } from "@shelftrail/domain/rules/badge";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { useApiQuery, useToday } from "../../hooks";
import { useKeptFile } from "../../hooks/useKeptFile";

const RECHECK_MS = 30 * MINUTE_MS;

/** The user's badge and its photo, both kept on the device, with expiry judged by the device's clock. */
export function useOwnBadge() {
  const today = useToday();
  const query = useApiQuery(getMyBadge, {}, { persist: true, refetchInterval: RECHECK_MS });
  const kept = useKeptFile(query.data?.photoUrl ?? null);
  const badge = query.data && { ...query.data, status: badgeStatusOn(today, query.data) };
  return { query, badge, photo: kept.data ?? (kept.isError ? badge?.photoUrl : null) ?? null };
}
