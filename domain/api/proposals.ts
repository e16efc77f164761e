import { z } from "zod";
import type { Translated } from "../language";
import { defineProblem } from "../problem";
import { daysBetween } from "../rules/dates";
import { sumOf } from "../rules/sum";
import { explain } from "../validation";
import { brandFilter } from "./brands";
import { defineEndpoint } from "./endpoint";
import { byId, day, id, instant, timeOfDay } from "./fields";
import { distanceBasis } from "./roads";
import { newStop, stopPlan } from "./routes";
import { endsBeforeStart } from "./schedules";
import { travelMode } from "./users";
import { defineCreate } from "./writes";

export const PROPOSAL_LIMITS = {
  days: 31,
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

export const tooMuchToPlan = defineProblem("too_much_to_plan", 422, {
  en: `One proposal takes at most ${most.promoters} promoters, ${most.stores} stores and ${most.visits} visits. Choose promoters, one brand or fewer days.`,
  pt: `Uma proposta aceita no máximo ${most.promoters} promotores, ${most.stores} lojas e ${most.visits} visitas. Escolha os promotores, uma marca ou menos dias.`,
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
  "weekly_limit",
  "not_next",
]);
export type UnplacedCause = z.infer<typeof unplacedCause>;

/** Each cause, and what would help. */
export const UNPLACED_REASONS: Record<UnplacedCause, Translated> = {
  closed: {
    en: "The store is closed whenever someone could go. Try another day, or correct its hours.",
    pt: "A loja está fechada sempre que alguém poderia ir. Tente outro dia ou corrija o horário dela.",
  },
  visit_too_long: {
    en: "The visit is longer than the store stays open. Shorten it.",
    pt: "A visita dura mais do que a loja fica aberta. Reduza a duração.",
  },
  out_of_reach: {
    en: "Nobody can get there and finish within their shift and the store's hours. Try a nearer promoter, or check the store's pin.",
    pt: "Ninguém consegue chegar e terminar dentro da jornada e do horário da loja. Tente um promotor mais próximo ou confira o local da loja.",
  },
  too_few_days: {
    en: "It needs more visits than there are days on which it can be visited. Allow more days.",
    pt: "A loja precisa de mais visitas do que há dias para visitá-la. Inclua mais dias.",
  },
  nobody_free: {
    en: "Nobody has working time left then. Try another day or more promoters.",
    pt: "Ninguém tem tempo de trabalho livre nesse período. Tente outro dia ou mais promotores.",
  },
  shifts_full: {
    en: "Everyone who could go has a full day. Try another day or more promoters.",
    pt: "Todos que poderiam ir estão com o dia cheio. Tente outro dia ou mais promotores.",
  },
  not_next: {
    en: "Nobody can go there next and still make their other stops. Allow any time of the day.",
    pt: "Ninguém consegue ir lá em seguida e ainda fazer as outras paradas. Permita qualquer horário do dia.",
  },
  weekly_limit: {
    en: "Those who have room for it would pass their weekly limit. Try another week or more promoters.",
    pt: "Quem tem espaço no dia passaria do limite semanal. Tente outra semana ou mais promotores.",
  },
};

const distinct = (ids: string[]) => new Set(ids).size === ids.length;

/** `times` counts the visits with these tasks that routes in the range hold already. */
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

const proposalTerms = proposalRange.safeExtend({
  /** By default everyone. */
  promoterIds: z
    .array(id)
    .max(most.promoters)
    .refine(
      (ids) => ids.length > 0,
      explain({ en: "Choose at least one promoter.", pt: "Escolha pelo menos um promotor." }),
    )
    .overwrite((ids) => [...new Set(ids)])
    .optional(),
  /** False minimises travel and waiting alone. By default true, unless there are routes to fill. */
  balance: z.boolean().optional(),
  /** Days that have a route are given more work too. */
  fill: z.boolean().default(false),
  /** Plans what the contracts still need, in place of `needs`. */
  fromContracts: z.boolean().default(false),
  ...brandFilter.shape,
  needs: z
    .array(need)
    .max(most.stores)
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
    )
    .default([]),
});

const proposalBody = proposalTerms.check(
  z.refine(({ fromContracts, needs }) => fromContracts || needs.length > 0, {
    ...explain({ en: "Add at least one store.", pt: "Adicione pelo menos uma loja." }),
    path: ["needs"],
  }),
  z.refine(({ fromContracts, needs }) => !fromContracts || needs.length === 0, {
    ...explain({
      en: "Plan from the contracts or from a list of stores, not from both.",
      pt: "Planeje pelos contratos ou por uma lista de lojas, não pelos dois.",
    }),
    path: ["needs"],
  }),
);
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
  /** In visiting order, with the stops that the day has already. */
  storeIds: z.array(id),
  plannedKm: z.number(),
  plannedMin: z.int(),
  /** The stores that are reached before they open. `plannedMin` does not count this time. */
  waits: z.array(z.object({ storeId: id, waitMin: z.int(), startsAt: timeOfDay })),
  endsAt: timeOfDay.nullable(),
  /** The route that the day has, if it has one. */
  before: z.object({ km: z.number(), endsAt: timeOfDay, published: z.boolean() }).nullable(),
  /** The new visits. One that `joins` becomes part of a stop that the day has. */
  added: z.array(stopPlan.extend({ joins: z.boolean() })),
});
export type ProposedRoute = z.infer<typeof proposedRoute>;

const acceptance = z.object({
  /** New drafts. */
  created: z.int(),
  /** Routes that gained work, and how many of those were published. */
  changed: z.int(),
  published: z.int(),
  /** Of both kinds, as far as they still exist. */
  routeIds: z.array(id),
  /** Visits that clashed with what changed after the proposal was made. */
  leftOut: z.int(),
  /** Visits that went into the repeating days too. */
  repeating: z.int(),
});
export type Acceptance = z.infer<typeof acceptance>;

const storePlace = { name: z.string(), address: z.string(), lat: z.number(), lon: z.number() };

const proposal = proposalHead.extend({
  routes: z.array(proposedRoute),
  /** `visits` is how many of the store's visits have no place. */
  unplaced: z.array(
    z.object({
      storeId: id,
      templateIds: z.array(id),
      reason: z.string(),
      cause: unplacedCause,
      visits: z.int(),
    }),
  ),
  /** Those that `routes` and `unplaced` name, unless they were deleted since. */
  stores: z.array(z.object({ storeId: id, ...storePlace })),
  /** The visits of `needs` that existing routes make. */
  alreadyPlanned: z.int(),
  distanceBasis,
  acceptance: acceptance.nullable(),
});
export type Proposal = z.infer<typeof proposal>;

const proposalRequest = z.object({
  from: day,
  to: day,
  balance: z.boolean().optional(),
  fill: z.boolean(),
  fromContracts: z.boolean(),
  brand: z.string().optional(),
  own: z.boolean().optional(),
  promoters: z.array(
    z.object({
      id,
      name: z.string(),
      supervisorId: id.nullable(),
      homeLat: z.number().nullable(),
      homeLon: z.number().nullable(),
      travelMode,
    }),
  ),
  needs: z.array(need.extend(storePlace)),
});
export type ProposalRequest = z.infer<typeof proposalRequest>;

export const createProposal = defineCreate({
  method: "POST",
  path: "/proposals",
  summary: "Start working out who makes a list of visits, or those that the contracts still need",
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
  summary: "Put a proposal's visits on the plan, new routes as drafts; a second call adds no more",
  write: "repeatable",
  /** `repeat` also puts contracted visits into the repeating days. */
  body: z.object({ repeat: z.boolean().default(false) }),
  response: acceptance,
});

export const discardProposal = defineEndpoint({
  method: "DELETE",
  path: "/proposals/:id",
  summary: "Cancel or discard a proposal; drafts that were made of it stay",
  write: "repeatable",
  access: "office",
  params: byId,
});
