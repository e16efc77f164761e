/** The share of planned visits that were done. It is 100 only when all of them were. */
export function percentDone({ done, planned }: { done: number; planned: number }) {
  if (planned === 0) return 0;
  return Math.min(Math.round((100 * done) / planned), done < planned ? 99 : 100);
}
