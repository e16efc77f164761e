import { serveThread } from "../jobs/thread";
import { brazilianMunicipalities } from "./towns/brazil";
import { readCities, readDivisions, type GeoNamesCity } from "./towns/geoNames";
import { townLines, type Town } from "./towns/townTable";

const squareOf = ({ lat, lng }: GeoNamesCity) =>
  Math.round(Number(lat) * 5) * 10_000 + Math.round(Number(lng) * 5);

/** The list has no populations. A city shows by its many suburbs, and by lending its name. */
function prominenceOf(name: string, county: string, region: string, neighbours: number) {
  const lendsName = (region.includes(name) ? 0.35 : 0) + (county.includes(name) ? 0.15 : 0);
  return Number((lendsName + Math.min(0.5, Math.log2(neighbours) / 12)).toFixed(2));
}

await serveThread(async () => {
  const [cities, regions, counties] = await Promise.all([
    readCities(),
    readDivisions("admin1"),
    readDivisions("admin2"),
  ]);
  const states = new Map(
    brazilianMunicipalities(counties).map((each) => [each.admin1, each.state]),
  );
  const crowding = new Map<number, number>();
  for (const city of cities) crowding.set(squareOf(city), (crowding.get(squareOf(city)) ?? 0) + 1);

  return townLines(
    cities.map((city): Town => {
      const { country, admin1, admin2 } = city;
      const region = regions.get(`${country}.${admin1}`) ?? "";
      const county = counties.get(`${country}.${admin1}.${admin2}`) ?? "";
      const lettered = /^[A-Z]+$/.test(admin1) ? admin1 : "";
      return {
        name: city.name,
        county,
        region,
        regionCode: country === "BR" ? (states.get(admin1) ?? "") : lettered,
        country,
        lat: Number(city.lat),
        lon: Number(city.lng),
        prominence: prominenceOf(
          city.name.replace(/ City$/, ""),
          county,
          region,
          crowding.get(squareOf(city)) ?? 1,
        ),
      };
    }),
  );
});
