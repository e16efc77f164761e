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
  UNPLACED_REASONS,
} from "@shelftrail/domain/api/proposals";
import { DAY_MS } from "@shelftrail/domain/rules/dates";
import { handle } from "../../http/handler";
import { enqueue } from "../../jobs/job";
import { startPlanning } from "../../routes/held";
import { makeDrafts } from "./accept";
import { workOutProposal } from "./job";
import { describeRequest, HEAD_COLUMNS, missing, selectProposal } from "./records";
import { settingOf } from "./task";

const LATEST_LISTED = 3;

const create = handle(createProposal, async ({ tx, actor, body, now }) => {
  const setting = await settingOf(tx, body);
  for (const id of body.promoterIds) setting.checkAssignable(id);
  for (const need of body.needs) setting.checkStop(need);
  if (body.to < actor.today) throw rangeIsOver();

  const oldestKept = new Date(now.getTime() - PROPOSAL_LIMITS.keptDays * DAY_MS).toISOString();
  await tx.db.deleteFrom("proposals").where("createdAt", "<", oldestKept).execute();
  const running = await tx.db
    .selectFrom("proposals")
    .select("id")
    .where("status", "=", "running")
    .execute();
  if (running.length >= PROPOSAL_LIMITS.runningInCompany) throw tooManyProposals();

  const head = await tx.db
    .insertInto("proposals")
    .values({
      createdBy: actor.id,
      createdAt: now,
      startsOn: body.from,
      endsOn: body.to,
      promoterCount: body.promoterIds.length,
      storeCount: body.needs.length,
      request: JSON.stringify(body),
    })
    .returning(HEAD_COLUMNS)
    .executeTakeFirstOrThrow();
  await enqueue(tx, workOutProposal, [{ companyId: tx.companyId, id: head.id }]);
  return head;
});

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
  const { result, ...head } = await selectProposal(tx, params.id)
    .select([...HEAD_COLUMNS, "result", "acceptance"])
    .executeTakeFirstOrThrow(missing);
  const { routes = [], unplaced = [], alreadyPlanned = 0 } = result ?? {};
  return {
    ...head,
    routes: routes.map((route) => ({ waits: [], ...route })),
    unplaced: unplaced.map((store) => ({
      ...store,
      reason: UNPLACED_REASONS[store.cause][language],
    })),
    alreadyPlanned,
  };
});

const readRequest = handle(getProposalRequest, async ({ tx, params }) => {
  const { request } = await selectProposal(tx, params.id)
    .select("request")
    .executeTakeFirstOrThrow(missing);
  return describeRequest(tx, request);
});

const accept = handle(acceptProposal, async ({ tx, actor, params, now }) => {
  const planning = await startPlanning(tx, actor.today);
  const proposal = await selectProposal(tx, params.id)
    .select(["request", "result", "acceptance"])
    .executeTakeFirstOrThrow(missing);
  if (proposal.acceptance) return proposal.acceptance;
  if (!proposal.result) throw proposalNotReady();

  const acceptance = await makeDrafts(planning, proposal.request, proposal.result.routes);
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

export const proposalHandlers = [create, list, read, readRequest, accept, discard];
