import { getProfile } from "@shelftrail/domain/api/profile";
import { useEffect } from "react";
import { useApiQuery, useServices } from "../../hooks";

/** Brings the cached session up to date, so that a new role, name or time zone shows by itself. */
export default function ProfileRefresher() {
  const { session } = useServices();
  const { data, dataUpdatedAt, isSuccess, isFetchedAfterMount } = useApiQuery(getProfile);
  // An answer from before, or one kept through a refusal, would undo a deactivation.
  const fresh = isSuccess && isFetchedAfterMount ? data : undefined;
  useEffect(() => {
    if (fresh) session.update({ user: fresh.user, company: fresh.company });
  }, [session, fresh, dataUpdatedAt]);
  return null;
}
