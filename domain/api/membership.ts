import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, id } from "./fields";
import { mediaUrl } from "./media";
import { movedStops } from "./routes";
import { member } from "./users";

export const deactivateUser = defineEndpoint({
  method: "POST",
  path: "/users/:id/deactivate",
  summary: "End a user's access and badge; coming routes go to the successor, or are withdrawn",
  access: "admin",
  params: byId,
  body: z.object({ successorId: id.nullish() }),
  response: member.extend({ handOver: movedStops }),
});

export const reactivateUser = defineEndpoint({
  method: "POST",
  path: "/users/:id/reactivate",
  summary: "Let a deactivated user back in, with a new badge",
  access: "admin",
  params: byId,
  response: member,
});

export const deleteUser = defineEndpoint({
  method: "DELETE",
  path: "/users/:id",
  summary: "Delete a user who has no past visits",
  access: "admin",
  params: byId,
});

export const reviewPhoto = defineEndpoint({
  method: "POST",
  path: "/users/:id/photo-review",
  summary: "Approve or reject the changed photo that the reviewer saw",
  access: "office",
  params: byId,
  body: z.object({ photoUrl: mediaUrl, approved: z.boolean() }),
  response: member,
});

export const successorNotValid = defineProblem("successor_not_valid", 422, {
  en: "Choose another promoter of this company, who is not deactivated.",
  pt: "Escolha outro promotor desta empresa, que não esteja desativado.",
});

export const userHasVisits = defineProblem("user_has_visits", 409, {
  en: "This person has past visits on record and cannot be deleted. Deactivate them instead.",
  pt: "Esta pessoa tem visitas registradas e não pode ser excluída. Em vez disso, desative-a.",
});

export const userClosedExceptions = defineProblem("user_closed_exceptions", 409, {
  en: "This person has closed exceptions on record and cannot be deleted. Deactivate them instead.",
  pt: "Esta pessoa encerrou ocorrências e não pode ser excluída. Em vez disso, desative-a.",
});

export const accountErased = defineProblem("account_erased", 409, {
  en: "This person deleted their account. Invite them anew.",
  pt: "Esta pessoa excluiu a própria conta. Convide-a novamente.",
});

export const photoChanged = defineProblem("photo_changed", 409, {
  en: "This photo no longer waits for approval.",
  pt: "Esta foto não aguarda mais aprovação.",
});
