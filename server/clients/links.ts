import {
  CLIENT_FEEDS,
  createClientLink,
  listClientLinks,
  openClientPage,
  revokeClientLink,
  type ClientLink,
} from "@shelftrail/domain/api/clientLinks";
import { pathOf, type Endpoint } from "@shelftrail/domain/api/endpoint";
import { notFound } from "@shelftrail/domain/api/problems";
import type { Selectable } from "kysely";
import { digestOf, newSecret, signed } from "../accounts/secrets";
import { logChange } from "../audit/log";
import type { Tables } from "../db/tables";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { createOnce } from "../http/writes";
import type { Settings } from "../settings";

const tokenOf = (settings: Settings, seed: string) =>
  signed(settings, `client link ${seed}`).toString("hex", 0, 16);

export function addressesOf({ PUBLIC_URL }: Settings, token: string) {
  const at = (endpoint: Endpoint) => PUBLIC_URL + pathOf(endpoint, { token });
  const { visits, answers, products } = CLIENT_FEEDS;
  return {
    url: at(openClientPage),
    feeds: { visits: at(visits), answers: at(answers), products: at(products) },
  };
}

function describe(settings: Settings, link: Selectable<Tables["clientLinks"]>): ClientLink {
  const token = tokenOf(settings, link.seed);
  const isKnown = digestOf(token) === link.tokenHash;
  return { ...link, ...(isKnown ? addressesOf(settings, token) : { url: null, feeds: null }) };
}

const findBrand = ({ db }: Tx, id: string) =>
  db
    .selectFrom("brands")
    .select(["id", "name"])
    .where("id", "=", id)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => notFound());

const list = handle(listClientLinks, async ({ tx, params, services }) => {
  const brand = await findBrand(tx, params.id);
  const links = await tx.db
    .selectFrom("clientLinks")
    .selectAll()
    .where("brandId", "=", brand.id)
    .orderBy("createdAt")
    .execute();
  return { items: links.map((link) => describe(services.settings, link)) };
});

const create = handle(createClientLink, async ({ tx, actor, params, body, services, now }) => {
  const brand = await findBrand(tx, params.id);
  const link = await createOnce(tx, body.id, {
    find: (id) =>
      tx.db.selectFrom("clientLinks").selectAll().where("id", "=", id).executeTakeFirst(),
    async create(id) {
      const seed = newSecret();
      const tokenHash = digestOf(tokenOf(services.settings, seed));
      const changes = { brand: { to: brand.name } };
      await logChange(tx, actor.id, { action: "client_link_made", changes });
      return tx.db
        .insertInto("clientLinks")
        .values({ id, brandId: brand.id, seed, tokenHash, createdAt: now })
        .returningAll()
        .executeTakeFirstOrThrow();
    },
  });
  // An id that was used for another brand must not hand out that one's link.
  if (link.brandId !== brand.id) throw notFound();
  return describe(services.settings, link);
});

const revoke = handle(revokeClientLink, async ({ tx, actor, params }) => {
  const brand = await findBrand(tx, params.id);
  await tx.db
    .deleteFrom("clientLinks")
    .where((eb) => eb.and({ id: params.linkId, brandId: brand.id }))
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound());
  await logChange(tx, actor.id, {
    action: "client_link_revoked",
    changes: { brand: { to: brand.name } },
  });
});

export const linkHandlers = [list, create, revoke];
