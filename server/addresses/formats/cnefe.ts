import { brazilianMunicipalities } from "../towns/brazil";
import { readDivisions } from "../towns/geoNames";
import { readableCase, type CsvFormat } from "./csvFormat";

/** Positions of these levels are those of a whole locality or census tract. */
const VAGUE_LEVELS = ["5", "6"];
const OTHER_ESTABLISHMENT = "6";
const POSTCODE_DIGITS = 8;

/** IBGE's register of Brazil's addresses, from the 2022 census. */
export const cnefe: CsvFormat = {
  name: "CNEFE",
  mark: "NOM_SEGLOGR",
  needs: ["LATITUDE", "LONGITUDE", "NUM_ENDERECO", "COD_MUNICIPIO"],
  async prepare() {
    const municipalities = brazilianMunicipalities(await readDivisions("admin2"));
    const byCode = new Map(municipalities.map((each) => [each.ibgeCode, each]));
    return (cell) => {
      // A spreadsheet takes codes for numbers, and may add separators or a ".0".
      const code = (title: string) => cell(title).replace(/[.,]00?$|\D/g, "");
      if (VAGUE_LEVELS.includes(code("NV_GEO_COORD"))) return null;
      const municipality = byCode.get(code("COD_MUNICIPIO"));
      const street = ["NOM_TIPO_SEGLOGR", "NOM_TITULO_SEGLOGR", "NOM_SEGLOGR"].map(cell);
      const isShop = code("COD_ESPECIE") === OTHER_ESTABLISHMENT;
      return {
        lat: cell("LATITUDE"),
        lon: cell("LONGITUDE"),
        number: cell("DSC_MODIFICADOR") === "KM" ? "" : cell("NUM_ENDERECO"),
        street: readableCase(street.filter(Boolean).join(" ")),
        shop: isShop ? readableCase(cell("DSC_ESTABELECIMENTO")) : "",
        district: readableCase(cell("DSC_LOCALIDADE")),
        city: municipality?.name ?? "",
        region: municipality?.state ?? "",
        postcode: code("CEP") && code("CEP").padStart(POSTCODE_DIGITS, "0"),
      };
    };
  },
};
