import { expect, test } from "@jest/globals";
import { addDays } from "@shelftrail/domain/rules/dates";
import { moneyIn } from "@shelftrail/domain/rules/money";
import * as fc from "fast-check";
import { masked, offerOf, readTexts, textsOf } from "../../screens/Field/products/entry";

const notationOf = (currency, language) => ({ money: moneyIn(currency, language), language });
const keyedIn = (detail, keys, notation) =>
  [...keys].reduce((text, key) => masked(detail, text + key, notation), "");

test.each([
  ["BRL", "pt", "price", "499", { priceCents: 499 }],
  ["BRL", "pt", "price", "1.299,00", { priceCents: 129_900 }],
  ["CLP", "en", "price", "499", { priceCents: 49_900 }],
  ["BRL", "pt", "expiry", "050327", { expiresOn: "2027-03-05" }],
  ["BRL", "pt", "expiry", "5/3/2027", { expiresOn: "2027-03-05" }],
  ["USD", "en", "expiry", "050327", { expiresOn: "2027-05-03" }],
  ["BRL", "pt", "expiry", "310227", { expiresOn: null }],
  ["BRL", "pt", "expiry", "0327", { expiresOn: null }],
  ["BRL", "pt", "stock", "0", { stock: 0 }],
])("in %s and %s, the %s %s is %j", (currency, language, detail, keys, value) => {
  const notation = notationOf(currency, language);
  expect(readTexts({ [detail]: keyedIn(detail, keys, notation) }, notation)).toMatchObject(value);
});

test("what is shown of a product, keyed in again, is the same", () => {
  const values = fc.record({
    priceCents: fc.integer({ min: 1, max: 9_999_999 }),
    expiresOn: fc.nat(3650).map((days) => addDays("2026-01-01", days)),
    facings: fc.nat(99_999),
    stock: fc.nat(99_999),
  });
  const holds = (value, language) => {
    const notation = notationOf("BRL", language);
    const shown = Object.entries(textsOf(value, notation));
    const keyed = shown.map(([detail, text]) => [detail, keyedIn(detail, text, notation)]);
    expect(readTexts(Object.fromEntries(keyed), notation)).toEqual(value);
  };
  fc.assert(fc.property(values, fc.constantFrom("en", "pt"), holds), { seed: 1 });
});

test("a tap confirms no expiry that has passed, and of a product that was missing only its price", () => {
  const offer = (value) =>
    offerOf({ value, lastPriceCents: 499 }, ["price", "expiry", "stock"], "2026-03-11");
  expect(offer({ present: true, expiresOn: "2026-03-10", facings: 2, stock: 6 })).toEqual({
    priceCents: 499,
    stock: 6,
  });
  expect(offer({ present: false, stock: 0 })).toEqual({ priceCents: 499 });
});
