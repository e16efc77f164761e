import { randomUUID } from "node:crypto";
import { LIMITS } from "@shelftrail/domain/limits";
import { addDays, instantIn } from "@shelftrail/domain/rules/dates";
import { phoneOn } from "./changes";

const KINDS = ["Café", "Cappuccino", "Chá", "Filtro", "Solúvel"];
const LINES = ["Tradicional", "Extraforte", "Descafeinado", "Gourmet Sul de Minas", "Orgânico"];

function barcodeOf(serial) {
  const digits = String(789_100_000_000 + serial);
  const sum = [...digits].reduce((total, digit, i) => total + digit * (i % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

/** A brand's shelf audit, and its products in the order that a phone lists them. */
export async function shelfAudit(agency, { count = 25, fields = ["present", "price"] } = {}) {
  const step = { id: "shelf", label: "Gôndola de cafés", type: "products", required: true, fields };
  const template = await agency.template({ brand: "Serra Alta", steps: [step] });
  const products = Array.from({ length: count }, (_, i) => {
    const category = KINDS[Math.floor((i * KINDS.length) / count)];
    const name = `${category} ${100 + i} g ${LINES[i % LINES.length]}`;
    return { id: randomUUID(), brandId: template.brandId, category, name, ean: barcodeOf(i) };
  });
  await agency.insert("products", products);
  return { template, products };
}

/** Today's audit at a store where the same promoter saw `value` for every product a week ago. */
export async function repeatAudit(server, agency, { template, products }, value) {
  const user = await agency.user("promoter", { name: "Ana Souza" });
  const stop = { stores: [await agency.store({ name: "Mercado Sol" })], templates: [template] };
  const date = addDays(agency.today(), -7);
  const [earlier] = (await agency.route(user, { ...stop, date })).visits;
  const phone = phoneOn(server.clock);
  const at = (time) => ({ at: instantIn(agency.timezone, date, time).toISOString() });
  const changes = [
    phone.checkIn(earlier, at("09:00")),
    ...products.map(({ id }) => ({
      ...phone.answer(earlier, template, "shelf", value),
      type: "product",
      productId: id,
    })),
    phone.checkOut(earlier, at("09:40")),
  ];
  while (changes.length > 0) await phone.send(user, ...changes.splice(0, LIMITS.changesPerSync));
  return { ...user, visit: (await agency.route(user, stop)).visits[0] };
}
