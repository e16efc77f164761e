import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { geocode } from "@shelftrail/domain/api/geocode";
import fc from "fast-check";
import { afterAll, describe, expect, test, vi } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { indexedAddressSearch } from "../../server/addresses/addressSearch";
import { addressFile } from "../../server/addresses/formats/addressFile";
import { loadAddresses } from "../../server/addresses/load/loadAddresses";
import { worldTowns } from "../../server/addresses/towns/worldTowns";
import { osmFile } from "../support/osmFile";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const { database, settings, planner } = server.services;
const agency = await server.agency();
const find = async (q, user = agency.admin) => (await user.call(geocode, { query: { q } })).items;
const first = async (q, user) => (await find(q, user))[0];

async function saved(name, content) {
  await writeFile(join(server.mediaDir, name), content);
  return join(server.mediaDir, name);
}
const load = async (name, content) =>
  loadAddresses(
    database.addressPool,
    await addressFile(await saved(name, content), { onRead() {}, onSkip() {} }),
  );

const HEADER = "LON,LAT,NUMBER,STREET,CITY,DISTRICT,REGION,POSTCODE,NAME\n";
await loadDemoStreets(database);
await load(
  "sample.csv",
  `${HEADER}-46.7000,-23.5000,100,Rua Doutor Anísio Braz,São Paulo,Lapa,SP,05000-100,
-46.7000,-23.5020,300,Rua Doutor Anísio Braz,São Paulo,Lapa,SP,05000-100,Mercado Girassol
-46.7002,-23.5010,201,Rua Doutor Anísio Braz,São Paulo,Lapa,SP,05000-100,
-46.5000,-23.6000,10,Rua Um,São Paulo,Sapopemba,SP,,
-46.7700,-23.6700,10,Rua Um,São Paulo,Capão Redondo,SP,,
-34.9000,-8.0600,1000,Rua Augusta,Recife,Boa Vista,PE,,
-77.0190,38.9100,1400,5th Street Northwest,Washington,,DC,20001,
-76.9990,38.9100,1400,5th Street Northeast,Washington,,DC,20002,
-77.0300,38.9126,42,R Street Northwest,Washington,,DC,,
13.3800,52.5000,8,Lindenstraße,Berlin,,,10969,`,
);

describe("search", () => {
  const BRAZ = "Rua Doutor Anísio Braz, 100, Lapa, São Paulo, SP";
  const PAULISTA = "Avenida Paulista, 1000, Bela Vista, São Paulo, SP";

  test.each([
    ["av paulista 1000", PAULISTA],
    ["AV. PAULISTA Nº 1.000 LOJA 3", PAULISTA],
    ["av paulsita 1000", PAULISTA],
    ["Shopping Central - Avenida Paulista, 1000 - São Paulo/SP, Brasil", PAULISTA],
    ["r. dr anisio bras 100", BRAZ],
    ["rua anisio pereira braz 100", BRAZ],
    ["05000-100 100", BRAZ],
    ["rua 25 de marco 100", "Rua Vinte e Cinco de Março, 100, Centro, São Paulo, SP"],
    ["rua 1, 10, capao redondo", "Rua Um, 10, Capão Redondo, São Paulo, SP"],
    ["girassol anisio", "Mercado Girassol, Rua Doutor Anísio Braz, 300, Lapa, São Paulo, SP"],
    ["1400 5th st ne", "1400 5th Street Northeast, Washington, DC"],
    ["1400 Fifth Street N.W., Washington, DC 20001", "1400 5th Street Northwest, Washington, DC"],
    ["42 r st nw", "42 R Street Northwest, Washington, DC"],
    ["Lindenstr. 8", "Lindenstraße, 8, Berlin"],
  ])("%s", async (q, label) => expect(await first(q)).toMatchObject({ label, precision: "exact" }));

  test("a number is interpolated on its own side, and one far beyond the last is only on the street", async () => {
    expect(await first("rua anisio braz 150")).toMatchObject({
      lat: -23.5005,
      lon: -46.7,
      precision: "interpolated",
    });
    expect(await first("rua anisio braz 2000")).toMatchObject({
      lat: -23.502,
      precision: "street",
    });
  });

  test("every keystroke of a name suggests its street", async () => {
    const typed = "avenida brigadeiro faria lima";
    for (let length = "avenida brigadeiro f".length; length <= typed.length; length++) {
      if (typed[length - 1] !== " ")
        expect((await first(typed.slice(0, length))).label).toContain("Faria Lima");
    }
  });

  test("an address that is not in the index keeps its text and lands on its town", async () => {
    const label = "Rua das Acácias, 12, Centro, Viçosa - AL";
    expect(await first(label)).toMatchObject({ label, lat: -9.37, precision: "town" });
    expect(await first("curitba")).toMatchObject({ label: "Curitiba, PR, BR" });
    expect(await find("-23,5614 -46,6559")).toEqual([
      { label: "-23.5614, -46.6559", lat: -23.5614, lon: -46.6559, precision: "exact" },
    ]);
  });

  test.each([
    ["Rua Augusta, 1000, Campinas", -22.91],
    ["Rua Augusta, 1000, Centro, Campinas, São Paulo", -22.91],
    ["Rua Augusta 1000, Guarulhos - SP", -23.46],
    ["Rua Augusta 1000, Curitba - PR", -25.43],
    ["Rua Augusta 1000, Belo Horizonte", -19.92],
  ])("%s is not put on São Paulo's street of that name", async (q, lat) =>
    expect(await first(q)).toMatchObject({ lat, precision: "town" }),
  );

  test("a hit is doubtful when another fits as well", async () => {
    expect(await first("rua um 10")).toMatchObject({ doubtful: true });
    expect(await first("rua um 10, sapopemba")).not.toHaveProperty("doubtful");
  });

  test.each([
    ["Rua Augusta 100, Lisboa", true],
    ["rua augusta 100 lisboa", true],
    ["Rua Augusta, 100, Centro, Lisboa, Portugal", true],
    ["Rua Augusta 100, loja 3, bloco B", undefined],
    ["Rua Augusta 100, Baixo Augusta, São Paulo", undefined],
    ["Rua Anísio Braz 100, Vila Romana, 05000-100", undefined],
  ])("%s may be in a town that the index knows by no such name: %s", async (q, doubtful) =>
    expect((await first(q)).doubtful).toBe(doubtful),
  );

  test("places near the company's stores come first, and its stores are not indexed", async () => {
    const northern = await server.agency();
    await northern.store({ name: "Quitanda Zebrawood", lat: -8.05, lon: -34.88 });
    expect((await first("rua augusta 1000", northern.admin)).label).toContain("Recife");
    expect((await first("rua augusta 1000")).label).toContain("São Paulo");
    expect(await find("Quitanda Zebrawood")).toEqual([]);
  });

  test("any text gives a short list", () => {
    const piece = fc.oneof(
      fc.constantFrom(
        "rua",
        "av",
        "de",
        "são paulo",
        "sp",
        "st",
        "augusta",
        "100",
        "05000-100",
        ",",
        "-",
        "'",
        "\\",
        ":*",
        "!",
        "&",
      ),
      fc.string({ unit: "grapheme", maxLength: 4 }),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(piece), async (pieces) => {
        expect((await planner.findAddresses(pieces.join(" "), [])).length).toBeLessThanOrEqual(8);
      }),
      { numRuns: 300 },
    );
  });
});

describe("loading", () => {
  const region = (street) => `${HEADER}-43.2,-22.9,5,${street},Rio de Janeiro,,RJ,,\n`;

  test("a file replaces its earlier self, and a failure leaves the old index", async () => {
    await load("rio.csv", region("Rua Antiga"));
    await load("rio.csv.gz", gzipSync(region("Rua Moderna")));
    const cut = gzipSync(region("Rua Perdida").repeat(20_000)).subarray(0, -50);
    await expect(load("rio.csv.gz", cut)).rejects.toThrow("incomplete");
    await expect(load("rio.csv", region('"Rua Perdida'))).rejects.toThrow("Row 2");
    await expect(load("rio.csv", HEADER)).rejects.toThrow("no address");
    const found = await Promise.all(
      ["antiga", "moderna", "perdida"].map((name) => find(`rua ${name} 5`)),
    );
    expect(found.map((hits) => hits.length)).toEqual([0, 1, 0]);
  });

  test("text is read alike however it was typed, and a row that has slipped is never guessed at", async () => {
    async function read(rows) {
      const seen = [];
      const { batches } = await addressFile(await saved("typed.csv", HEADER + rows.join("\n")), {
        onRead() {},
        onSkip: (row, cause) => seen.push(`row ${row}: ${cause}`),
      });
      for await (const points of batches) seen.push(...points.map(({ street }) => street));
      return seen;
    }
    const on = (street) => `-43.2,-22.9,5,${street},Rio de Janeiro,,RJ,,Mercado`;
    const typed = ["RUA SÃO JOÃO".normalize("NFD"), "Rua\u00a0São\u00a0João\0", '"Rua  São\nJoão"'];
    expect(await read(typed.map(on))).toEqual(Array(3).fill("Rua São João"));
    expect(await read([on("Rua Um, fundos")])).toEqual([
      expect.stringContaining("row 2: it has more cells than there are titles"),
    ]);
    await expect(read(["Rua Um", '"Velha" Rua', "Rua Dois", '"Rua"'].map(on))).rejects.toThrow(
      "Row 3 does not end",
    );
  });

  test("OpenStreetMap gives streets, buildings and shops", async () => {
    const door = { "addr:street": "Rua do Cais", "addr:city": "Porto" };
    const extract = osmFile(
      [
        [41.14, -8.61],
        [41.14, -8.6],
        [41.1401, -8.608],
        [41.1403, -8.608],
        [41.1403, -8.6078],
        [
          41.1401,
          -8.602,
          { ...door, "addr:housenumber": "90", name: "Mercearia Douro", shop: "convenience" },
        ],
      ],
      [
        [[1, 2], { highway: "residential", name: "Rua do Cais" }],
        [[3, 4, 5, 4, 3], { ...door, "addr:housenumber": "10" }],
      ],
    );
    expect(await load("porto.osm.pbf", extract)).toMatchObject({ streets: 1, shops: 1 });
    await expect(load("porto.osm.pbf", extract.subarray(0, -9))).rejects.toThrow("not a whole");
    await expect(load("porto.osm.pbf", "\0\0\0\x02not a map")).rejects.toThrow("not a whole");
    expect(await first("rua do cais 10, porto")).toMatchObject({
      lat: 41.1402,
      lon: -8.6079,
      precision: "exact",
    });
    expect(await first("mercearia douro")).toMatchObject({
      label: "Mercearia Douro, Rua do Cais, 90, Porto",
    });
  });

  test("the command loads CNEFE, and names what it leaves out or refuses", async () => {
    const titles = "COD_MUNICIPIO;NOM_TIPO_SEGLOGR;NOM_TITULO_SEGLOGR;NOM_SEGLOGR;NUM_ENDERECO";
    const row = "4106902;TRAVESSA;PADRE;JOAO DA MATA;40";
    const files = await Promise.all([
      saved("cut.csv", `${titles}\n${row}`),
      saved(
        "41.csv",
        `${titles};LATITUDE;LONGITUDE;NV_GEO_COORD\n${row};-25.4;-49.2;1\n${row};-25.4;-49.2;2\n${row};-25;-49;6`,
      ),
    ]);
    const env = { ...process.env, DATABASE_URL: settings.DATABASE_URL };
    const run = promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "server/commands/addresses.ts", ...files],
      { env },
    );
    await expect(run).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining("41.csv"),
      stderr: expect.stringMatching(/lacks the columns LATITUDE, LONGITUDE.*row 4: its position/s),
    });
    expect(await find("tv pe joao da mata 40")).toMatchObject([
      { label: "Travessa Padre Joao da Mata, 40, Curitiba, PR", lat: -25.4 },
    ]);
  });
});

test("of two processes that start together one loads the world's towns, and both find them at once", async () => {
  const towns = { ...worldTowns, read: vi.fn(worldTowns.read) };
  const searches = [indexedAddressSearch(database, towns), indexedAddressSearch(database, towns)];
  const found = await Promise.all(
    ["belem, pa", "new york"].map((q, i) => searches[i].findAddresses(q, [])),
  );
  expect(found.map(([hit]) => hit.label)).toEqual(["Belém, PA, BR", "New York City, NY, US"]);
  expect(towns.read).toHaveBeenCalledOnce();
});
