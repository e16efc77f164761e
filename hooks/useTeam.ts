import { getUser, listUsers, type Role } from "@shelftrail/domain/api/users";
import { useApiQuery, useWholeList } from "./useApiQuery";

const FRESH_MS = 60_000;

/** Everyone with a role, by name. Deactivated people are among them. */
export const useTeam = (role: Role) =>
  useWholeList(listUsers, { query: { role } }, { staleTime: FRESH_MS });

/** Supervisors, then admins. */
export const useOffice = () => [
  ...(useTeam("supervisor").data ?? []),
  ...(useTeam("admin").data ?? []),
];

export const useMember = (id: string | null | undefined) =>
  useApiQuery(getUser, { params: { id: id ?? "" } }, { enabled: Boolean(id) });
