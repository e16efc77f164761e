import { getProfile } from "@shelftrail/domain/api/profile";
import { useEffect } from "react";
import { useApiQuery, useServices } from "../../hooks";

/** Brings the cached session up to date, so that a new role, name or time zone shows by itself. */
export default function ProfileRefresher() {
  const { session } = useServices();
  const { data, dataUpdatedAt } = useApiQuery(getProfile);
  useEffect(() => {
    if (data) session.update({ user: data.user, company: data.company });
  }, [session, data, dataUpdatedAt]);
  return null;
}
