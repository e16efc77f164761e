import type { Language } from "@shelftrail/domain/language";
import { folded } from "@shelftrail/domain/rules/folded";
import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";

function isKnown(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

const zoneNamed = (name: string) =>
  rawTimeZones.find((zone) => zone.name === name) ??
  rawTimeZones.find(({ group }) => group.includes(name));

const usable = new Map<string, string>();

function knownZoneLike(name: string) {
  const zone = zoneNamed(name);
  const alike = rawTimeZones.filter(
    (other) => other.rawOffsetInMinutes === zone?.rawOffsetInMinutes,
  );
  return [...(zone?.group ?? []), ...alike.map((other) => other.name)].find(isKnown) ?? "UTC";
}

/** An old phone may not know a zone's name. It then gets an older name, or a zone with that offset. */
export function usableZone(name: string): string {
  const found = usable.get(name) ?? (isKnown(name) ? name : knownZoneLike(name));
  usable.set(name, found);
  return found;
}

/** Such as "Sao Paulo (UTC−03:00)", in standard time. */
export function zoneLabel(name: string) {
  const city = name.replace(/.*\//, "").replaceAll("_", " ");
  const offset = zoneNamed(name)?.rawFormat.split(" ")[0].replace("-", "−");
  return offset ? `${city} (UTC${offset})` : city;
}

/** The list names places in English, and Brazilians look for their own by these. */
const LOCAL_NAMES: Record<string, string> = { BR: "Brasil", PT: "Lisboa" };

/** A phone's engine has no names of countries, and shows the list's own. */
function countryNamesIn(language: Language) {
  const names = "DisplayNames" in Intl && new Intl.DisplayNames(language, { type: "region" });
  return ({ countryCode, countryName }: RawTimeZone) =>
    (names && names.of(countryCode)) || countryName;
}

/** The zones whose name, country or cities hold every word: first the `chosen` one and its country's. */
export function findZones(search: string, language: Language, chosen?: string | null) {
  const countryOf = countryNamesIn(language);
  const words = folded(search).split(/\s+/);
  const home = zoneNamed(chosen ?? "");
  const nearness = (zone: RawTimeZone) =>
    Number(zone === home) + Number(zone.countryCode === home?.countryCode);
  return rawTimeZones
    .filter((zone) => {
      const countries = [zone.countryName, countryOf(zone), LOCAL_NAMES[zone.countryCode]];
      const text = folded([zone.name, zone.rawFormat, ...countries].join(" "));
      return words.every((word) => text.includes(word));
    })
    .sort((a, b) => nearness(b) - nearness(a))
    .map((zone) => ({
      name: zone.name,
      places: `${countryOf(zone)} · ${zone.mainCities.slice(0, 3).join(", ")}`,
    }));
}
