import { createClientLink } from "@shelftrail/domain/api/clientLinks";
import { updateCompany } from "@shelftrail/domain/api/company";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { createProduct } from "@shelftrail/domain/api/products";
import { updateRates } from "@shelftrail/domain/api/statements";
import { voidTask } from "@shelftrail/domain/api/visitsReview";
import { midnightSweep } from "../../server/visits/sweep";
import { phoneOn } from "./changes";
import { billingOffice } from "./month";
import { jpeg } from "./pictures";

const STEPS = [
  { id: "shelf", label: "Gôndola depois", type: "photo", required: false },
  {
    id: "stock",
    label: "Produtos",
    type: "products",
    required: false,
    fields: ["present", "price"],
  },
];
const STORES = [
  ["Atacadão do Povo Paulistano Vila Mariana", "Atacadão do Povo", "Rua Domingos de Morais, 2564"],
  ["Drogaria Vita", "Drogaria Vita", "Rua Augusta, 900"],
  ["Drogaria Vita", "Drogaria Vita", "Alameda Santos, 45"],
];

/** The end of a February that can be closed, with one stop that a silent phone has yet to hand in. */
export async function endedFebruary(server) {
  const office = await billingOffice(server, { name: "Vitrine Trade Marketing" });
  const { agency, admin } = office;
  const phone = phoneOn(server.clock);
  await admin.call(updateCompany, { body: { currency: "BRL" } });
  await admin.call(updateRates, { params: agency, body: { visitCents: 1800, kmCents: 90 } });
  const ana = await agency.user("promoter", { name: "Ana Carolina de Albuquerque" });
  const bruno = await agency.user("promoter", {
    name: "Bruno Tavares",
    phone: "11 98765-4321",
    lastContactAt: "2026-02-27T11:00:00Z",
  });
  const stores = await Promise.all(
    STORES.map(([name, chain, address], n) =>
      agency.store({ name, chain, address, lat: -23.5614 + n / 50 }),
    ),
  );
  const [aurora, boreal] = [
    await office.brand("Aurora Sucos", { name: "Reposição", steps: STEPS }),
    await office.brand("Boreal Higiene"),
  ];
  const juice = await admin.call(createProduct, {
    body: { name: "Suco de uva integral 1,5 L", brand: "Aurora Sucos" },
  });

  const visits = [];
  for (const [n, store] of stores.entries()) {
    await office.sell(aurora, store, { startsOn: "2026-02-16", times: 1, priceCents: 3500 });
    await office.sell(boreal, store, { startsOn: "2026-02-01", per: "month", priceCents: 42_250 });
    for (const date of ["2026-02-17", "2026-02-19"]) {
      const photo = await ana.upload(uploadMedia, await jpeg({ shade: 40 + 30 * visits.length }));
      const visit = await office.plan(ana, date, store, [aurora, boreal]);
      const seen = { present: visits.length !== 3 };
      await office.work(ana, visit, (at) => [
        phone.answer(visit, aurora, "shelf", [photo.id]),
        { ...phone.answer(visit, aurora, "stock", seen), type: "product", productId: juice.id },
        ...(n === 2
          ? [{ type: "not_done", templateId: boreal.id, at, reason: "Out of stock" }]
          : []),
      ]);
      visits.push(visit);
    }
  }
  await office.decide(voidTask, visits[5], aurora, "Foto de outra loja");
  const unsent = await office.plan(bruno, "2026-02-27", stores[2], [boreal]);
  await server.runJob(midnightSweep);
  const link = await admin.call(createClientLink, { params: { id: aurora.brandId } });
  return { ...office, ana, bruno, aurora, boreal, unsent, link };
}
