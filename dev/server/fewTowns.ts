import { listedTowns } from "../../server/addresses/towns/townTable";

const TOWNS = [
  ["São Paulo", "São Paulo", "SP", "BR", -23.55, -46.64],
  ["Campinas", "São Paulo", "SP", "BR", -22.91, -47.06],
  ["Santos", "São Paulo", "SP", "BR", -23.96, -46.33],
  ["Guarulhos", "São Paulo", "SP", "BR", -23.46, -46.53],
  ["Rio de Janeiro", "Rio de Janeiro", "RJ", "BR", -22.91, -43.18],
  ["Belo Horizonte", "Minas Gerais", "MG", "BR", -19.92, -43.94],
  ["Viçosa", "Minas Gerais", "MG", "BR", -20.75, -42.88],
  ["Viçosa", "Alagoas", "AL", "BR", -9.37, -36.24],
  ["Curitiba", "Paraná", "PR", "BR", -25.43, -49.27],
  ["Recife", "Pernambuco", "PE", "BR", -8.05, -34.88],
  ["Porto", "Porto", "", "PT", 41.15, -8.61],
  ["Washington", "District of Columbia", "DC", "US", 38.9, -77.04],
] as const;

/** Stands in for the world's towns where a database lives for only a few seconds. */
export const fewTowns = listedTowns(
  TOWNS.map(([name, region, regionCode, country, lat, lon]) => ({
    name,
    county: name,
    region,
    regionCode,
    country,
    lat,
    lon,
    prominence: 0.8,
  })),
);
