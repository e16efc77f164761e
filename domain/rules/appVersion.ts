const partsOf = (version: string) => version.split(".", 3).map((part) => parseInt(part, 10) || 0);

/** Whether an app is older than the least version that a server asks for. One that names no version is. */
export function needsUpdate(version: string | undefined, least: string | null | undefined) {
  if (!least) return false;
  const own = partsOf(version ?? "");
  const gaps = partsOf(least).map((part, i) => part - (own[i] ?? 0));
  return (gaps.find((gap) => gap !== 0) ?? 0) > 0;
}
