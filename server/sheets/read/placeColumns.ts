import type { PLACE_FIELDS } from "@shelftrail/domain/api/imports";
import { parseCoordinate, parsePoint, type Axis } from "@shelftrail/domain/rules/coordinates";
import type { Point } from "@shelftrail/domain/rules/geo";
import { wordsOf } from "../../addresses/words/normalise";
import { mostly, titleKey, type Clues, type Mapping } from "./columns";
import { quote, type Note, type SheetRow } from "./sheetRow";

type PlaceField = (typeof PLACE_FIELDS)[number];

function looksLikeAddress(text: string) {
  const kinds = wordsOf(text.slice(0, 200)).map((word) => word.kind);
  return kinds.includes("type") && kinds.includes("number");
}

const holdsDegrees = (axis: Axis) =>
  mostly((text) => /\D/.test(text.slice(1)) && parseCoordinate(text, axis) !== null);

export const PLACE_CLUES: Clues<PlaceField> = {
  address: {
    titles: `address, endereço, dirección, domicilio, street address, store address, endereço da loja, logradouro,
      street, rua, calle, address 1, address line 1, street addr, addr street, addr, morada,
      full address, endereço completo, dirección completa, home address`,
    starts:
      "endereço, dirección, address, logradouro, end, local, localização, ubicación, location",
    fits: mostly(looksLikeAddress),
    byValues: true,
  },
  number: {
    titles: "house number, street number, addr housenumber, número do endereço, número exterior",
    maybe: "número, number, num, nº, n, nro, nr, altura",
    fits: (values) => !countsTheRows(values),
  },
  district: {
    titles: "bairro, barrio, district, neighborhood, neighbourhood, colonia, suburb, addr suburb",
  },
  city: {
    titles: `city, cidade, ciudad, município, town, localidad, localidade, población, comuna, concelho,
      nome da cidade, nome do município, cidade uf, city name, store city, str city, addr city`,
  },
  region: {
    titles:
      "uf, state, provincia, province, sigla uf, state code, store state, str state, addr state",
    // In Spanish it is also a status.
    maybe: "estado",
    fits: mostly((text) => !/^(in)?ac?tiv[oa]$/i.test(text)),
  },
  postcode: {
    titles: "cep, postcode, addr postcode, zip, zip code, postal code, código postal, cp",
  },
  lat: {
    titles: "lat, latitude, latitud, home lat",
    maybe: "y, coord y, geo lat, gps lat, store lat, store latitude",
    starts: "lat, latitude, latitud",
    fits: holdsDegrees("lat"),
  },
  lon: {
    titles: "lon, lng, long, longitude, longitud, home lon",
    maybe: "x, coord x, geo lon, geo lng, gps lon, gps lng, store lon, store longitude",
    starts: "lon, lng, long, longitude, longitud",
    fits: holdsDegrees("lon"),
  },
  coordinates: {
    titles: "coordinates, coordenadas, lat lon, lat lng, lat long, latitude longitude",
    fits: mostly(parsePoint),
    byValues: true,
  },
};

/** A column of 1, 2, 3… says nothing about its rows. */
export function countsTheRows(values: readonly string[]) {
  const first = Number(values[0]);
  return first <= 1 && values.every((value, i) => Number(value) === first + i);
}

export const hasPlaceColumns = ({
  address,
  city,
  postcode,
  coordinates,
  lat,
  lon,
}: Mapping<PlaceField>) =>
  (address ?? city ?? postcode ?? coordinates) !== undefined ||
  (lat !== undefined && lon !== undefined);

type PlaceRow = Pick<SheetRow<PlaceField>, "text">;

const AREA_FIELDS = ["district", "city", "region", "postcode"] as const;

/** The address columns as one line. A part that the first of them already holds is not repeated. */
export function readAddress(row: PlaceRow): string {
  const street = row.text("address");
  const number = street && row.text("number");
  const areas = AREA_FIELDS.map((field) => row.text(field)).filter(Boolean);
  if (!number && areas.length === 0) return street;
  const [first, ...held] = street.split(/[,/]| - /);
  const heldKeys = held.map(titleKey);
  const endsInNumber = first.endsWith(` ${number}`) && first.split(" ").length > 2;
  const added = [endsInNumber ? "" : number, ...areas].filter(
    (part) => !heldKeys.includes(titleKey(part)),
  );
  return [street, ...added].filter(Boolean).join(", ");
}

/** A row's coordinates, and the town that they can be held against. */
export interface Place {
  point?: Point;
  town: string;
  /** It has a column of its own, and is not just how the address ends. */
  townIsSure: boolean;
}

export function readTown(row: PlaceRow): Omit<Place, "point"> {
  const city = row.text("city");
  const parts = city
    ? [city, row.text("region")]
    : readAddress(row)
        .split(/[,/]| - /)
        .slice(1)
        .filter((part) => !/\d/.test(part))
        .slice(-2);
  return {
    town: parts
      .map((part) => part.trim())
      .filter(Boolean)
      .join(", ")
      .slice(0, 200),
    townIsSure: city !== "",
  };
}

/** The row's own coordinates, or what is wrong with them, or neither if it has none. */
export function readPosition(row: PlaceRow): { point?: Point; fault?: Note } {
  const written = [row.text("lat"), row.text("lon")];
  const apart = written.some(Boolean);
  if (!apart && !row.text("coordinates")) return {};
  const { lat = null, lon = null } = apart
    ? { lat: parseCoordinate(written[0], "lat"), lon: parseCoordinate(written[1], "lon") }
    : (parsePoint(row.text("coordinates")) ?? {});
  // 0, 0 is what other systems write when they have none.
  if (lat !== null && lon !== null && (lat !== 0 || lon !== 0)) return { point: { lat, lon } };

  const shown = (apart ? written : [row.text("coordinates")]).map(quote).join(", ");
  return {
    fault: {
      kind: "bad_coordinates",
      en: `The coordinates ${shown} cannot be used. Write latitude and longitude in degrees, such as -23.5614 and -46.6559.`,
      pt: `As coordenadas ${shown} não podem ser usadas. Escreva latitude e longitude em graus, como -23,5614 e -46,6559.`,
    },
  };
}
