import { importContracts, importProducts } from "@shelftrail/domain/api/imports";
import { listProducts } from "@shelftrail/domain/api/products";
import { afterAll, describe, expect, test } from "vitest";
import { contractImporter } from "../../server/contracts/import/contractImporter";
import { contractSheet } from "../../server/contracts/import/contractSheet";
import { productImporter } from "../../server/products/import/productImporter";
import { productSheet } from "../../server/products/import/productSheet";
import { directImport, importSheet } from "../support/sheets";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
server.clock.set("2031-03-05T15:00:00Z");

async function company() {
  const agency = await server.agency();
  const template = await agency.template({ name: "Auditoria", brand: "Vale" });
  await agency.template({ name: "Preços", brand: "Serra" });
  for (const code of ["01", "02", "03"]) await agency.store({ code, name: `Mercado ${code}` });
  return { agency, admin: agency.admin, template, brandId: template.brandId };
}
const problem = (row, words) => ({ row, message: expect.stringContaining(words) });

describe("contracts", () => {
  const send = directImport(server, contractSheet, contractImporter);
  const linesOf = ({ id }) =>
    server.sql(
      `select code, template_id, times, per, planned_min, weekdays, price_cents, starts_on::text, ends_on::text
       from contracts c join stores s on s.id = store_id where c.company_id = $1 order by code, starts_on`,
      [id],
    );

  test("the client's own sheet makes lines for the brand's one template", async () => {
    const { agency, admin, template, brandId } = await company();
    const sheet = `Cód. loja;Loja;Visitas por semana;Valor por visita (R$);Valor mensal;Tempo;Dias;Marca
1;Mercado 01;3;R$ 1.234,50;999;1h30;SEG/QUA/SEX;Vale Kids
2;;0,5;35;#N/D;#REF!;;
3;;2x por mês;35.5;;45;;
3;;1;40;;;;
9;;1;40;;;;
1;;2;40;;;seg;
2;;1;40;;;;Serra`;
    const report = await importSheet(admin, importContracts, sheet, { brandId });
    expect(report).toMatchObject({
      created: 3,
      notes: [problem(3, '"Tempo" shows a formula')],
      problems: [
        problem(5, "Row 4"),
        problem(6, 'no store "9"'),
        problem(7, "at most 1"),
        problem(8, '"Serra"'),
      ],
    });
    expect(await linesOf(agency)).toMatchObject([
      {
        template_id: template.id,
        times: 3,
        per: "week",
        planned_min: 90,
        weekdays: [1, 3, 5],
        price_cents: 123_450,
      },
      { times: 1, per: "fortnight", price_cents: 3500, starts_on: "2031-03-05" },
      { times: 2, per: "month", planned_min: 45, price_cents: 3550 },
    ]);
    expect(await send(agency, sheet, { brandId })).toMatchObject({ created: 0, unchanged: 3 });
  });

  test("a new price ends one line with its week and starts the next, and new minutes do not", async () => {
    const { agency } = await company();
    const sheet = (price, minutes) =>
      `brand,code,visits per week,price,minutes,first day\nvale,1,2,${price},30,2031-01-06\nvale,2,1,20,${minutes},2031-01-06`;
    await send(agency, sheet(35, 30));
    expect((await send(agency, sheet(38, 60))).changed).toMatchObject([
      { changes: [{ field: "price", from: 3500, to: 3800 }, { field: "startsOn" }] },
      { changes: [{ field: "minutes", from: 30, to: 60 }] },
    ]);
    expect(await send(agency, sheet(38, 60))).toMatchObject({ unchanged: 2 });
    expect(await linesOf(agency)).toMatchObject([
      { price_cents: 3500, starts_on: "2031-01-06", ends_on: "2031-03-09" },
      { price_cents: 3800, starts_on: "2031-03-10", ends_on: null },
      { code: "02", planned_min: 60, starts_on: "2031-01-06" },
    ]);
  });

  test("a template, a period or a price that is unclear is asked about", async () => {
    const { agency, template } = await company();
    const sheet = "loja;visitas;valor\nMercado 01;2;1.500";
    const answers = {};
    for (const given of [template.id, "month", "thousands"]) {
      const { created, questions } = await send(agency, sheet, { answers });
      expect(created).toBe(0);
      answers[questions.find(({ answer }) => answer === null).key] = given;
    }
    await send(agency, sheet, { answers });
    expect(await linesOf(agency)).toMatchObject([{ times: 2, per: "month", price_cents: 150_000 }]);
  });
});

describe("products", () => {
  const send = directImport(server, productSheet, productImporter);
  const productsOf = async ({ admin }) => (await admin.call(listProducts)).items;

  test("barcodes get back what a spreadsheet took, and one that was cut short is named", async () => {
    const { agency, admin, brandId } = await company();
    const sheet = `id_producto,productos_ean,productos_descripcion,productos_marca
7891000100103.0,1.0,A Leite,
12345678905.0,1.0,B Bala,
4006381333931.0,1.0,C Caneta,
4006381333931.0,1.0,C Caneta,
4321.0,0.0,D Pão,
"7,89E+12",1.0,E Suco,`;
    expect(await importSheet(admin, importProducts, sheet, { brandId })).toMatchObject({
      created: 4,
      problems: [problem(7, "7,89E+12")],
    });
    expect(await productsOf(agency)).toMatchObject([
      { name: "A Leite", ean: "7891000100103", brand: "Vale" },
      { ean: "0012345678905" },
      { ean: "4006381333931" },
      { ean: null, code: "4321" },
    ]);
    expect(await send(agency, sheet, { brandId })).toMatchObject({ created: 0, updated: 0 });
  });

  test.each([
    ["Suco 1,5 L\nÁgua 0,5 L\nChá, limão", [["Água 0,5 L"], ["Chá, limão"], ["Suco 1,5 L"]]],
    ["Produto\nChá, limão\nChá, pêssego", [["Chá, limão"], ["Chá, pêssego"]]],
    [
      "7890000000011\tSuco\n\tÁgua\n7890000000012\tChá",
      [["Água"], ["Chá", "7890000000012"], ["Suco", "7890000000011"]],
    ],
  ])("the pasted list %j loses no line and splits no name", async (text, expected) => {
    const agency = await server.agency();
    await send(agency, text);
    expect(await productsOf(agency)).toMatchObject(
      expected.map(([name, ean = null]) => ({ name, ean, brand: null })),
    );
  });

  test("an export imports back unchanged, and another barcode under a known name is asked about", async () => {
    const { agency, admin } = await company();
    const sheet = (ean) =>
      `nome;ean;marca;rede;concorrente\nSuco;${ean};Nova;Ipê;sim\nSuco;${ean};NOVA;Cesto;sim\nSuco;;Vale;;\nÁgua;;;;`;
    await send(agency, sheet("7890000000011"));
    const products = await productsOf(agency);
    expect(products).toHaveLength(3);
    expect(products.find(({ brand }) => brand === "Nova")).toMatchObject({
      chains: ["Ipê", "Cesto"],
      competitor: true,
    });

    const { body: file } = await admin.send("GET", "/products/export.xlsx");
    expect(await send(agency, file)).toMatchObject({ rows: 3, unchanged: 3 });
    expect(await send(agency, sheet("7890000000028"))).toMatchObject({
      created: 0,
      questions: [{ kind: "same_or_new" }],
    });
    expect(await productsOf(agency)).toEqual(products);
  });
});
