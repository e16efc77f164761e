import { LIMITS } from "../limits";
import { defineProblem } from "../problem";

type Named = { name: string };

export const routeChanged = defineProblem("route_changed", 409, {
  en: "Someone else changed this route since you opened it.",
  pt: "Outra pessoa alterou este roteiro desde que você o abriu.",
});

export const routeMerged = defineProblem(
  "route_merged",
  404,
  (heir: { routeId: string; promoterId: string; promoterName: string; date: string }) => ({
    en: `This route's stops were moved to a route of ${heir.promoterName}.`,
    pt: `As paradas deste roteiro passaram para um roteiro de ${heir.promoterName}.`,
  }),
);

export const stopGone = defineProblem("stop_gone", 409, {
  en: "One of these visits has already been placed, removed or worked.",
  pt: "Uma destas visitas já foi encaixada, removida ou atendida.",
});

export const dayTaken = defineProblem("day_taken", 409, {
  en: "This promoter already has a route on that day.",
  pt: "Este promotor já tem um roteiro nesse dia.",
});

export const tooManyStops = defineProblem("too_many_stops", 422, {
  en: `A route can have at most ${LIMITS.stopsPerRoute} stops.`,
  pt: `Um roteiro pode ter no máximo ${LIMITS.stopsPerRoute} paradas.`,
});

export const promoterNotFound = defineProblem("promoter_not_found", 404, {
  en: "This promoter is not on your team.",
  pt: "Este promotor não faz parte da sua equipe.",
});

export const notAPromoter = defineProblem("not_a_promoter", 422, ({ name }: Named) => ({
  en: `${name} is not a promoter, and cannot be given routes.`,
  pt: `${name} não é promotor e não pode receber roteiros.`,
}));

export const promoterInactive = defineProblem("promoter_inactive", 409, ({ name }: Named) => ({
  en: `${name} is inactive. Choose another promoter.`,
  pt: `A conta de ${name} está inativa. Escolha outro promotor.`,
}));

export const storeNotFound = defineProblem("store_not_found", 404, {
  en: "One of these stores no longer exists.",
  pt: "Uma destas lojas não existe mais.",
});

export const storeInactive = defineProblem("store_inactive", 409, ({ name }: Named) => ({
  en: `${name} is inactive, and cannot be added to a route.`,
  pt: `A loja ${name} está inativa e não pode entrar em um roteiro.`,
}));

export const templateNotFound = defineProblem("template_not_found", 404, {
  en: "One of these task templates no longer exists.",
  pt: "Um destes modelos de tarefas não existe mais.",
});

export const unknownStop = defineProblem("unknown_stop", 422, {
  en: "A stop names a visit that is not on this route, or names it twice.",
  pt: "Uma parada indica uma visita que não está neste roteiro, ou a indica duas vezes.",
});

export const stopWorked = defineProblem("stop_worked", 409, ({ name }: Named) => ({
  en: `The stop at ${name} was already worked, so it cannot be changed or removed.`,
  pt: `A parada em ${name} já foi atendida e não pode ser alterada nem removida.`,
}));

export const notADraft = defineProblem("not_a_draft", 409, {
  en: "Only a draft can be reordered. Take the route back to draft first.",
  pt: "Só um rascunho pode ser reordenado. Volte o roteiro para rascunho primeiro.",
});

export const routeStarted = defineProblem("route_started", 409, {
  en: "The promoter has already checked in, so this route cannot go back to draft.",
  pt: "O promotor já fez check-in, então este roteiro não pode voltar para rascunho.",
});

export const routeEnded = defineProblem("route_ended", 409, {
  en: "This route's day is over, so it stays as it was. Copy it to another day instead.",
  pt: "O dia deste roteiro já passou, então ele fica como está. Copie-o para outro dia.",
});

export const emptyRoute = defineProblem("empty_route", 409, {
  en: "Add at least one stop before you publish.",
  pt: "Adicione pelo menos uma parada antes de publicar.",
});

export const pastDay = defineProblem("past_day", 409, {
  en: "That day is in the past. Choose today or a later day.",
  pt: "Esse dia já passou. Escolha hoje ou um dia futuro.",
});

export const nothingToMove = defineProblem("nothing_to_move", 409, {
  en: "This route has no pending stops to move.",
  pt: "Este roteiro não tem paradas pendentes para mover.",
});
