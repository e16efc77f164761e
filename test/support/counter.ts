/**
 * Counts from 1 for each server. Test files share a process, and the rows of one must not depend
 * on which files ran before it.
 */
export function counterByServer() {
  const counts = new WeakMap();
  return ({ services: { database } }) =>
    counts.set(database, (counts.get(database) ?? 0) + 1).get(database);
}
