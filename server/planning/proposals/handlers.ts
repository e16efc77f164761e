import {
  acceptProposal,
  createProposal,
  discardProposal,
  getProposal,
  getProposalRequest,
  listProposals,
  PROPOSAL_LIMITS,
  proposalNotReady,
  rangeIsOver,
  tooManyProposals,
  tooMuchToPlan,
  UNPLACED_REASONS,
  type ProposalBody,
} from "@shelftrail/domain/api/proposals";
import { DAY_MS } from "@shelftrail/domain/rules/dates";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { loadCompany } from "../../accounts/records";
import { statement, type Tx } from "../../db/transaction";
import { handle } from "../../http/handler";
import { createOnce } from "../../http/writes";
import { enqueue } from "../../jobs/job";
import { roadsOf } from "../../roads/store";
import { idsOf, startPlanning } from "../../routes/held";
import { presentAt } from "../placing/present";
import { loadWorkFacts } from "../placing/calendar";
import { suggest } from "../placing/suggest";
import { acceptRoutes } from "./accept";
import { workOutProposal } from "./job";
import {
  describeRequest,
  HEAD_COLUMNS,
  loadStores,
  missing,
  selectProposal,
  withoutDeletedRoutes,
} from "./records";
import { loadWanted } from "./wanted";

const LATEST_LISTED = 3;

const everyPromoter = ({ db }: Tx) =>
  db
    .selectFrom("users")
    .select("id")
    .where("role", "=", "promoter")
    .where("status", "<>", "inactive")
    .orderBy("id")
    .execute();

/** On a road map these count too, since the legs between all of them are held at once. */
const countOtherStores = statement<{ count: number }>(`
  select count(*)::int from (
    select store_id from visits where promoter_id = any ($1::uuid[]) and date between $2 and $3 and not cancelled
    except select unnest($4::uuid[])) others`);

/** Refuses what cannot be planned, and says who and how many stores it is about. */
async function checkRequest(tx: Tx, body: ProposalBody, today: string) {
  const promoterIds = body.promoterIds ?? idsOf(await everyPromoter(tx));
  const facts = await loadWorkFacts(tx, promoterIds, body.needs);
  for (const id of promoterIds) facts.checkAssignable(id);
  for (const need of body.needs) facts.checkStop(need);
  if (body.to < today) throw rangeIsOver();

  const needs = body.fromContracts ? (await loadWanted(tx, body, today)).wanted : body.needs;
  const storeCount = new Set(needs.map(({ storeId }) => storeId)).size;
  const { promoters, stores, visits } = PROPOSAL_LIMITS;
  if (
    promoterIds.length > promoters ||
    storeCount > stores ||
    sumOf(needs, ({ times }) => times) > visits
  )
    throw tooMuchToPlan();

  if (body.fill && (await roadsOf(tx))) {
    const values = [promoterIds, body.from, body.to, needs.map(({ storeId }) => storeId)];
    if (storeCount + (await tx.run(countOtherStores, values))[0].count > stores)
      throw tooMuchToPlan();
  }

  const running = await tx.db
    .selectFrom("proposals")
    .select("id")
    .where("status", "=", "running")
    .execute();
  if (running.length >= PROPOSAL_LIMITS.runningInCompany) throw tooManyProposals();
  return { promoterIds, storeCount };
}

const create = handle(createProposal, ({ tx, actor, body: { id: ownId, ...body }, now }) =>
  createOnce(tx, ownId, {
    find: (id) => selectProposal(tx, id).select(HEAD_COLUMNS).executeTakeFirst(),
    async create(id) {
      const { promoterIds, storeCount } = await checkRequest(tx, body, actor.today);
      const oldestKept = new Date(now.getTime() - PROPOSAL_LIMITS.keptDays * DAY_MS).toISOString();
      await tx.db.deleteFrom("proposals").where("createdAt", "<", oldestKept).execute();
      await enqueue(tx, workOutProposal, [{ companyId: tx.companyId, id }]);
      return tx.db
        .insertInto("proposals")
        .values({
          id,
          createdBy: actor.id,
          createdAt: now,
          startsOn: body.from,
          endsOn: body.to,
          promoterCount: promoterIds.length,
          storeCount,
          request: JSON.stringify({ ...body, promoterIds }),
        })
        .returning(HEAD_COLUMNS)
        .executeTakeFirstOrThrow();
    },
  }),
);

const list = handle(listProposals, async ({ tx, actor }) => ({
  items: await tx.db
    .selectFrom("proposals")
    .select(HEAD_COLUMNS)
    .where("createdBy", "=", actor.id)
    .orderBy("createdAt", "desc")
    .limit(LATEST_LISTED)
    .execute(),
  nextCursor: null,
}));

const read = handle(getProposal, async ({ tx, params, language }) => {
  const { result, acceptance, ...head } = await selectProposal(tx, params.id)
    .select([...HEAD_COLUMNS, "result", "acceptance"])
    .executeTakeFirstOrThrow(missing);
  const {
    routes = [],
    unplaced = [],
    alreadyPlanned = 0,
    distanceBasis = "straight",
  } = result ?? {};
  return {
    ...head,
    acceptance: acceptance && (await withoutDeletedRoutes(tx, acceptance)),
    routes,
    stores: await loadStores(tx, [
      ...routes.flatMap(({ storeIds }) => storeIds),
      ...unplaced.map(({ storeId }) => storeId),
    ]),
    unplaced: unplaced.map((store) => ({
      ...store,
      reason: UNPLACED_REASONS[store.cause][language],
    })),
    alreadyPlanned,
    distanceBasis,
  };
});

const readRequest = handle(getProposalRequest, async ({ tx, params }) => {
  const { request } = await selectProposal(tx, params.id)
    .select("request")
    .executeTakeFirstOrThrow(missing);
  return describeRequest(tx, request);
});

const accept = handle(acceptProposal, async ({ tx, actor, params, body, now }) => {
  const planning = await startPlanning(tx, actor.today);
  const proposal = await selectProposal(tx, params.id)
    .select(["request", "result", "acceptance"])
    .executeTakeFirstOrThrow(missing);
  if (proposal.acceptance) return withoutDeletedRoutes(tx, proposal.acceptance);
  if (!proposal.result) throw proposalNotReady();

  const present = presentAt((await loadCompany(tx)).timezone, now);
  const { request, result } = proposal;
  const acceptance = await acceptRoutes(planning, present, {
    ...body,
    request,
    routes: result.routes,
  });
  await tx.db
    .updateTable("proposals")
    .set({ acceptedAt: now, acceptance: JSON.stringify(acceptance) })
    .where("id", "=", params.id)
    .execute();
  return acceptance;
});

const discard = handle(discardProposal, async ({ tx, params }) => {
  await tx.db
    .deleteFrom("proposals")
    .where("id", "=", params.id)
    .returning("id")
    .executeTakeFirstOrThrow(missing);
});

export const proposalHandlers = [create, list, read, readRequest, accept, discard, suggest];
