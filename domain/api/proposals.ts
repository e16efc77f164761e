import { z } from "zod";
import type { Translated } from "../language";
import { defineProblem } from "../problem";
import { daysBetween } from "../rules/dates";
import { sumOf } from "../rules/sum";
import { explain } from "../validation";
import { defineEndpoint } from "./endpoint";
import { byId, day, id, instant, timeOfDay } from "./fields";
import { newStop } from "./routes";
import { endsBeforeStart } from "./schedules";

export const PROPOSAL_LIMITS = {
  days: 28,
  promoters: 500,
  stores: 5000,
  visits: 30_000,
  runningInCompany: 10,
  keptDays: 60,
} as const;
const most = PROPOSAL_LIMITS;

export const rangeIsOver = defineProblem("range_is_over", 422, {
  en: "These days have passed. Choose a range that ends today or later.",
  pt: "Esses dias já passaram. Escolha um período que termine hoje ou depois.",
});

export const tooManyProposals = defineProblem("too_many_proposals", 429, {
  en: `${most.runningInCompany} proposals are being worked out already. Wait for one, or cancel it.`,
  pt: `Já há ${most.runningInCompany} propostas em cálculo. Espere uma terminar ou cancele-a.`,
});

export const proposalNotReady = defineProblem("proposal_not_ready", 409, {
  en: "Only a finished proposal can be accepted.",
  pt: "Só é possível aceitar uma proposta concluída.",
});

export const unplacedCause = z.enum([
  "closed",
  "visit_too_long",
  "out_of_reach",
  "too_few_days",
  "nobody_free",
  "shifts_full",
]);
export type UnplacedCause = z.infer<typeof unplacedCause>;

export const UNPLACED_REASONS: Record<UnplacedCause, Translated> = {
  closed: {
    en: "The store is closed on every day that someone is free.",
    pt: "A loja está fechada em todos os dias em que há alguém livre.",
  },
  visit_too_long: {
    en: "The visit is longer than the store stays open.",
    pt: "A visita dura mais do que a loja fica aberta.",
  },
  out_of_reach: {
    en: "Nobody can get there and finish within their shift and the store's hours.",
    pt: "Ninguém consegue chegar e terminar dentro da jornada e do horário da loja.",
  },
  too_few_days: {
    en: "It needs more visits than there are days on which it can be visited.",
    pt: "A loja precisa de mais visitas do que há dias para visitá-la.",
  },
  nobody_free: {
    en: "None of these promoters has a free work day in the range.",
    pt: "Nenhum desses promotores tem dia de trabalho livre no período.",
  },
  shifts_full: {
    en: "Everyone who could go has a full day.",
    pt: "Todos que poderiam ir estão com o dia cheio.",
  },
};

const distinct = (ids: string[]) => new Set(ids).size === ids.length;

/** `times` counts the visits that routes in the range hold already. */
export const need = newStop.extend({ times: z.int().min(1).max(99).default(1) });

const proposalRange = z.object({ from: day, to: day }).check(
  z.refine(({ from, to }) => from <= to, { ...explain(endsBeforeStart().text), path: ["to"] }),
  z.refine(({ from, to }) => !(daysBetween(from, to) >= most.days), {
    ...explain({
      en: `Plan at most ${most.days} days at a time.`,
      pt: `Planeje no máximo ${most.days} dias por vez.`,
    }),
    path: ["to"],
  }),
);

const proposalBody = proposalRange.safeExtend({
  promoterIds: z
    .array(id)
    .max(most.promoters)
    .refine(
      (ids) => ids.length > 0,
      explain({ en: "Choose at least one promoter.", pt: "Escolha pelo menos um promotor." }),
    )
    .overwrite((ids) => [...new Set(ids)]),
  /** False minimises distance alone. */
  balance: z.boolean().default(true),
  needs: z
    .array(need)
    .max(most.stores)
    .refine(
      (needs) => needs.length > 0,
      explain({ en: "Add at least one store.", pt: "Adicione pelo menos uma loja." }),
    )
    .refine(
      (needs) => distinct(needs.map(({ storeId }) => storeId)),
      explain({
        en: "Name each store once, with the number of visits that it needs.",
        pt: "Informe cada loja uma vez, com o número de visitas de que ela precisa.",
      }),
    )
    .refine(
      (needs) => sumOf(needs, ({ times }) => times) <= most.visits,
      explain({
        en: `Plan at most ${most.visits} visits at a time.`,
        pt: `Planeje no máximo ${most.visits} visitas por vez.`,
      }),
    ),
});
export type ProposalBody = z.output<typeof proposalBody>;

const proposalHead = z.object({
  id,
  status: z.enum(["running", "done", "failed"]),
  /** From 0 to 1. */
  progress: z.number(),
  from: day,
  to: day,
  promoterCount: z.int(),
  storeCount: z.int(),
  createdAt: instant,
  acceptedAt: instant.nullable(),
});
export type ProposalHead = z.infer<typeof proposalHead>;

const proposedRoute = z.object({
  promoterId: id,
  date: day,
  /** In visiting order. */
  storeIds: z.array(id),
  plannedKm: z.number(),
  plannedMin: z.int(),
  /** The stores that are reached before they open. `plannedMin` does not count this time. */
  waits: z.array(z.object({ storeId: id, waitMin: z.int(), startsAt: timeOfDay })),
});
export type ProposedRoute = z.infer<typeof proposedRoute>;

/** `leftOut` counts visits that clashed with what changed after the proposal was made. */
const acceptance = z.object({ created: z.int(), routeIds: z.array(id), leftOut: z.int() });
export type Acceptance = z.infer<typeof acceptance>;

const proposal = proposalHead.extend({
  routes: z.array(proposedRoute),
  /** `visits` is how many of the store's visits have no place. */
  unplaced: z.array(
    z.object({ storeId: id, reason: z.string(), cause: unplacedCause, visits: z.int() }),
  ),
  /** The needed visits that existing routes make. */
  alreadyPlanned: z.int(),
  acceptance: acceptance.nullable(),
});
export type Proposal = z.infer<typeof proposal>;

const proposalRequest = z.object({
  from: day,
  to: day,
  balance: z.boolean(),
  promoters: z.array(
    z.object({
      id,
      name: z.string(),
      supervisorId: id.nullable(),
      homeLat: z.number().nullable(),
      homeLon: z.number().nullable(),
    }),
  ),
  needs: z.array(
    need.extend({ name: z.string(), address: z.string(), lat: z.number(), lon: z.number() }),
  ),
});
export type ProposalRequest = z.infer<typeof proposalRequest>;

export const createProposal = defineEndpoint({
  method: "POST",
  path: "/proposals",
  summary: "Start working out routes for a team; days that have a route are left alone",
  access: "office",
  body: proposalBody,
  response: proposalHead,
  status: 201,
});

export const listProposals = defineEndpoint({
  method: "GET",
  path: "/proposals",
  summary: "The caller's latest few proposals",
  access: "office",
  response: z.object({ items: z.array(proposalHead), nextCursor: z.null() }),
});

export const getProposal = defineEndpoint({
  method: "GET",
  path: "/proposals/:id",
  summary: "A proposal's progress, and once it is done its routes and what did not fit",
  access: "office",
  params: byId,
  response: proposal,
});

export const getProposalRequest = defineEndpoint({
  ...getProposal,
  path: "/proposals/:id/request",
  summary: "What a proposal was asked, with the names and places of its promoters and stores",
  response: proposalRequest,
});

export const acceptProposal = defineEndpoint({
  ...getProposal,
  method: "POST",
  path: "/proposals/:id/accept",
  slow: true,
  summary: "Make draft routes of a proposal; a repeat makes no more",
  response: acceptance,
});

export const discardProposal = defineEndpoint({
  method: "DELETE",
  path: "/proposals/:id",
  summary: "Cancel or discard a proposal; drafts that were made of it stay",
  access: "office",
  params: byId,
});
