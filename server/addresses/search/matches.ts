import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { NOTE_WORDS } from "../words/dictionary";
import { keyOf, wordsOfName } from "../words/normalise";
import type { Candidate } from "./candidates";
import { distanceCost, HOME_RANGE_KM, kmFrom } from "./distance";
import { fitName, type NameFit } from "./nameFit";
import type { QueryWord, Reading } from "./query";
import type { TownMention } from "./towns";

/** What is known of a query before any street is looked up. */
export interface Search {
  words: readonly QueryWord[];
  readings: readonly Reading[];
  towns: readonly TownMention[];
  near: readonly Point[];
}

/** A place under the reading that fits it best. */
export interface Match extends NameFit {
  place: Candidate;
  reading: Reading;
  /** For everything but the house number. */
  cost: number;
  /** Nothing says that it is in the right town. */
  townInDoubt: boolean;
  /** The query goes on to a place that the index does not know, such as a town by another name. */
  namesUnknownPlace: boolean;
}

const CONTINENT_M = 3_500_000;
const TOWN_RADIUS_M = 40_000;
const COST = { otherTown: 2.8, perhapsOtherTown: 0.2, shop: 0.1, smallest: 0.12 };

/** Towns that share a name with more than these, such as Bela Vista, also lend it to districts. */
const FEW_NAMESAKES = 3;

const isSameName = (a: string, b: string) => keyOf(wordsOfName(a)) === keyOf(wordsOfName(b));

const liesIn = (place: Candidate, { town }: TownMention) =>
  metresBetween(place, town) < TOWN_RADIUS_M &&
  (!place.city || isSameName(place.city, town.name) || isSameName(place.city, town.county));

/** Whether the query ends in a state, such as "PR" or "VA 22201", that is not the place's. */
function endsInOtherRegion({ words }: Search, place: Candidate, { strays }: NameFit) {
  const spelled = words.filter((word) => word.text[0] > "9");
  const [previous, last] = spelled.slice(-2);
  return (
    place.region.length === 2 &&
    last?.text.length === 2 &&
    last.part !== previous.part &&
    strays.includes(last) &&
    !NOTE_WORDS.has(last.text)
  );
}

/** The cost of a town in the query that is not the place's: Avenida Brasil is in every town. */
function otherTownCost(
  search: Search,
  place: Candidate,
  fit: NameFit,
  namesOwnTown: boolean,
): number {
  const other = search.towns.find(
    ({ name, qualifiers, town }) =>
      [...name, ...qualifiers].some((word) => fit.strays.includes(word)) &&
      (qualifiers.length > 0 || metresBetween(place, town) < CONTINENT_M),
  );
  if (!other) return endsInOtherRegion(search, place, fit) ? COST.perhapsOtherTown : 0;
  const isClose = kmFrom(search.near, other.town) < HOME_RANGE_KM;
  if (!namesOwnTown) {
    const isMeant = other.qualifiers.length > 0 || isClose || other.namesakes <= FEW_NAMESAKES;
    return isMeant ? COST.otherTown : COST.perhapsOtherTown;
  }
  if (
    other.qualifiers.some((word) => fit.strays.includes(word) && !word.beginning) ||
    endsInOtherRegion(search, place, fit)
  )
    return COST.otherTown;
  // In "Campinas, São Paulo" the city's name is the state's. But a district may be named as a town is.
  if (keyOf([...new Set(other.qualifiers)]) !== keyOf(wordsOfName(other.town.region))) return 0;
  return isClose ? COST.otherTown : COST.perhapsOtherTown;
}

/** "Rua Augusta 100, Lisboa" does, and "Rua Augusta 100, loja 3" does not. A postcode that fits settles it. */
function goesOnToUnknownName({ rest }: Reading, { named, strays }: NameFit) {
  if ([...named, ...rest].some((word) => word.kind === "postcode" && !strays.includes(word)))
    return false;
  const after = rest.filter(({ at }) => at > named[0].at);
  return after.some(
    (word) =>
      word.kind === "name" &&
      word.text.length > 1 &&
      strays.includes(word) &&
      !NOTE_WORDS.has(word.text),
  );
}

export function matchPlace(search: Search, place: Candidate): Match | undefined {
  const own = search.towns.filter((mention) => liesIn(place, mention));
  const townWords = own.flatMap(({ name, qualifiers }) => [...name, ...qualifiers]);
  const cityKey = ` ${keyOf(wordsOfName(place.city))} `;
  const sizeCost = place.shop
    ? COST.shop
    : COST.smallest * (1 - Math.min(1, Math.log10(place.points) / 3));

  let best: Match | undefined;
  for (const reading of search.readings) {
    const fit = fitName(reading, place, townWords);
    if (!fit) continue;
    const others = search.words.filter((word) => !fit.named.includes(word));
    const namesOwnTown =
      own.some(({ name }) => others.includes(name[0])) ||
      (place.city !== "" && ` ${keyOf(others)} `.includes(cityKey));
    const townCost = otherTownCost(search, place, fit, namesOwnTown);
    const cost =
      fit.nameCost +
      fit.leadCost +
      fit.notesCost +
      townCost +
      sizeCost +
      distanceCost(search.near, place) * (namesOwnTown ? 0.1 : 1);
    if (best && best.cost <= cost) continue;
    const townInDoubt =
      townCost > 0 || (!namesOwnTown && kmFrom(search.near, place) > HOME_RANGE_KM);
    const namesUnknownPlace = !namesOwnTown && goesOnToUnknownName(reading, fit);
    best = { ...fit, place, reading, cost, townInDoubt, namesUnknownPlace };
  }
  return best;
}
