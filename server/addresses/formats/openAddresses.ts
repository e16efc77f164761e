import { readableCase, type CsvFormat } from "./csvFormat";

export const openAddresses: CsvFormat = {
  name: "OpenAddresses",
  mark: "STREET",
  needs: ["LON", "LAT", "NUMBER"],
  prepare: async () => (cell) => ({
    lat: cell("LAT"),
    lon: cell("LON"),
    number: cell("NUMBER"),
    street: readableCase(cell("STREET")),
    shop: cell("NAME"),
    district: readableCase(cell("DISTRICT")),
    city: readableCase(cell("CITY")),
    region: cell("REGION"),
    postcode: cell("POSTCODE"),
  }),
};
