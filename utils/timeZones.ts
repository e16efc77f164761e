import { rawTimeZones } from "@vvo/tzdb";

function isKnown(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

const usable = new Map<string, string>();

/** An old phone may not know a zone's name. It then gets an older name, or a zone with that offset. */
export function usableZone(name: string): string {
  let found = usable.get(name);
  if (!found) {
    const zone = rawTimeZones.find(({ group }) => group.includes(name));
    const alike = rawTimeZones.filter(
      (other) => other.rawOffsetInMinutes === zone?.rawOffsetInMinutes,
    );
    found =
      [name, ...(zone?.group ?? []), ...alike.map((other) => other.name)].find(isKnown) ?? "UTC";
    usable.set(name, found);
  }
  return found;
}
