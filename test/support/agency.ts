import { randomUUID } from "node:crypto";
import { dayIn } from "@shelftrail/domain/rules/dates";
import argon2 from "argon2";
import { apiClient } from "../../dev/server/apiClient";
import { createTokens } from "../../server/http/tokens";
import { addTemplate } from "../../server/templates/records";
import { counterByServer } from "./counter";

export const PASSWORD = "correct horse battery";
export const AVENIDA_PAULISTA = { lat: -23.5614, lon: -46.6559 };

export const EVERY_STEP_TYPE = [
  { id: "tidy", label: "Shelf is tidy", type: "checkbox", required: true },
  { id: "price", label: "Shelf price", type: "number", required: true },
  { id: "notes", label: "Notes", type: "text", required: false },
  { id: "shelf", label: "Shelf photo", type: "photo", required: false },
  {
    id: "stock",
    label: "Stock level",
    type: "choice",
    required: false,
    options: ["Full", "Low", "Out"],
  },
];

let passwordHash;
const nextSerial = counterByServer();

/** A company whose rows are put straight into the database, for tests of something else. */
export async function createAgency(
  server,
  { id = randomUUID(), name = "Vitrine Trade", timezone = "America/Sao_Paulo" } = {},
) {
  const tokens = createTokens(server.services);
  const inCompany = (work) => server.services.database.inCompany(id, work);
  const insertAll = (table, rows) =>
    inCompany(({ db }) => db.insertInto(table).values(rows).returningAll().execute());
  const insert = async (table, row) => (await insertAll(table, row))[0];
  const today = () => dayIn(timezone, server.clock.now());
  await inCompany(({ db }) =>
    db
      .insertInto("companies")
      .values({ name, timezone })
      .onConflict((existing) => existing.doNothing())
      .execute(),
  );

  /** An active user with `PASSWORD`, and a client (`call`, `send`, `upload`) whose token is always fresh. */
  async function user(role, fields = {}) {
    const serial = nextSerial(server);
    const row = await insert("users", {
      name: `Person ${serial}`,
      email: `${role}${serial}@agency.test`,
      role,
      status: "active",
      ...fields,
    });
    passwordHash ??= argon2.hash(PASSWORD, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
    await insert("passwords", { userId: row.id, hash: await passwordHash });
    const session = await insert("sessions", { userId: row.id, lastUsedAt: server.clock.now() });
    const token = () => tokens.issue("access", { companyId: id, sessionId: session.id });
    return { ...row, token, ...apiClient(server.url, token) };
  }

  const store = (fields = {}) =>
    insert("stores", {
      name: `Mercado ${nextSerial(server)}`,
      address: "Avenida Paulista, 1578",
      ...AVENIDA_PAULISTA,
      ...fields,
    });

  const template = ({ steps = EVERY_STEP_TYPE, ...fields } = {}) =>
    inCompany((tx) => addTemplate(tx, { name: "Shelf audit", steps, ...fields }));

  /** By default published for today. `stores` is a list of them, or how many to make. */
  async function route(
    promoter,
    { stores = 1, templates = [], date = today(), status = "published" } = {},
  ) {
    const stops = Array.isArray(stores)
      ? stores
      : await Promise.all(Array.from({ length: stores }, () => store()));
    const start = { startLat: AVENIDA_PAULISTA.lat, startLon: AVENIDA_PAULISTA.lon };
    const row = await insert("routes", { promoterId: promoter.id, date, status, ...start });
    const visits = await insertAll(
      "visits",
      stops.map((stop, index) => ({
        routeId: row.id,
        promoterId: promoter.id,
        date,
        storeId: stop.id,
        seq: index + 1,
        plannedMin: 30,
        templateIds: templates.map((used) => used.id),
        published: status !== "draft",
      })),
    );
    return { ...row, visits, stores: stops };
  }

  return {
    server,
    id,
    name,
    timezone,
    today,
    inCompany,
    insert,
    user,
    store,
    template,
    route,
    admin: await user("admin"),
  };
}
