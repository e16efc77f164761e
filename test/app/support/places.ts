import { COMPANY } from "./renderApp";

export const pageOf = (...items) => ({ items, nextCursor: null, total: items.length });

export const aStore = (fields = {}) => ({
  id: "00000000-0000-4000-8000-0000000000b1",
  companyId: COMPANY.id,
  code: "SP-101",
  name: "Mercado Sol",
  chain: "Sol",
  address: "Avenida Paulista, 1578",
  lat: -23.5614,
  lon: -46.6559,
  pinConfirmed: true,
  radiusM: 150,
  hours: null,
  active: true,
  contact: null,
  phone: null,
  entryNotes: null,
  pinSource: "given",
  version: 1,
  ...fields,
});
