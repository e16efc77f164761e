// What a row of the access table is made of. A row is
//   "METHOD /path": [expected answers, async (world) => ({ params, query, body })]
// and its request, made anew for every caller, is one that succeeds for those who are allowed.

const OK = "ok";

const answers = (allowed) => ({
  nobody: 401,
  foreignAdmin: 403,
  foreignPromoter: 403,
  otherPromoter: 403,
  promoter: 403,
  supervisor: 403,
  admin: 403,
  ...allowed,
});

// A call that names none of our records is open to another company too, which gets its own data.
export const ADMIN = answers({ admin: OK, foreignAdmin: OK });
export const OFFICE = { ...ADMIN, supervisor: OK };
export const PROMOTER = answers({ promoter: OK, otherPromoter: OK, foreignPromoter: OK });
export const MEMBER = { ...PROMOTER, admin: OK, supervisor: OK, foreignAdmin: OK };
export const ANYONE = { ...MEMBER, nobody: OK };

// A call that names one of our records.
export const OUR_ADMIN = { ...ADMIN, foreignAdmin: 404 };
export const OUR_OFFICE = { ...OFFICE, foreignAdmin: 404 };
export const OWNER = { ...PROMOTER, otherPromoter: 404, foreignPromoter: 404 };
export const OWNER_OR_OFFICE = { ...OWNER, admin: OK, supervisor: OK, foreignAdmin: 404 };

/** Every name in our company holds this word, so that a leak shows in any reply. */
export const OUR_MARK = "Zebrawood";

/** A company with one of everything; `route` is `promoter`'s, published for today. */
export async function createWorld(server, companyId = undefined) {
  const named = { name: OUR_MARK };
  const agency = await server.agency({ ...named, id: companyId });
  const [supervisor, promoter, otherPromoter] = await Promise.all(
    ["supervisor", "promoter", "promoter"].map((role) => agency.user(role, named)),
  );
  const [store, template] = await Promise.all([agency.store(named), agency.template(named)]);
  const route = await agency.route(promoter, { stores: [store], templates: [template] });
  return {
    server,
    agency,
    admin: agency.admin,
    supervisor,
    promoter,
    otherPromoter,
    store,
    template,
    route,
    visit: route.visits[0],
  };
}

export const allowedCaller = (world, expected) =>
  world[["admin", "supervisor", "promoter"].find((role) => expected[role] === OK) ?? "admin"];

export function sendRow(client, call, { params = {}, query = {}, body } = {}) {
  const [method, pattern] = call.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return client.send(method, `${path}?${new URLSearchParams(query)}`, body);
}
