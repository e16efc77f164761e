import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, id, instant } from "./fields";
import { mediaUrl } from "./media";
import { movedStops } from "./routes";
import { member } from "./users";
import { defineChange, defineDelete } from "./writes";

export const deactivateUser = defineChange({
  method: "POST",
  path: "/users/:id/deactivate",
  summary:
    "End a user's access and badge; the successor gets a promoter's routes or a supervisor's people",
  access: "admin",
  params: byId,
  body: z.object({ successorId: id.nullish() }),
  response: member.extend({ handOver: movedStops }),
});

export const reactivateUser = defineChange({
  method: "POST",
  path: "/users/:id/reactivate",
  summary: "Let a deactivated user back in, with a new badge",
  access: "admin",
  params: byId,
  response: member,
});

export const deleteUser = defineDelete({
  method: "DELETE",
  path: "/users/:id",
  summary: "Delete a user who has no past visits",
  access: "admin",
  params: byId,
});

export const eraseUser = defineEndpoint({
  method: "POST",
  path: "/users/:id/erase",
  summary: "Erase a deactivated person's account; their past visits stay under a pseudonym",
  access: "admin",
  write: "repeatable",
  params: byId,
});

export const signOutEverywhere = defineEndpoint({
  method: "POST",
  path: "/users/:id/sign-out",
  summary: "End a person's sessions and unused links; for admins, and for that person",
  access: "member",
  params: byId,
  body: z.object({ exceptThisSession: z.boolean().optional() }),
});

export const makeAccessLink = defineEndpoint({
  method: "POST",
  path: "/users/:id/access-link",
  summary: "A one-time link with which a person who has no e-mail sets a password",
  access: "admin",
  write: "repeatable",
  params: byId,
  response: z.object({ url: z.string(), expiresAt: instant }),
});

export const reviewPhoto = defineEndpoint({
  method: "POST",
  path: "/users/:id/photo-review",
  summary: "Approve or reject the changed photo that the reviewer saw",
  access: "office",
  write: "repeatable",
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
  en: "This person's account was erased. Invite them anew.",
  pt: "A conta desta pessoa foi apagada. Convide-a novamente.",
});

export const stillActive = defineProblem("not_deactivated", 409, {
  en: "Deactivate this person first.",
  pt: "Desative esta pessoa primeiro.",
});

export const hasEmail = defineProblem("has_email", 409, {
  en: "This person has an e-mail, and gets their links there.",
  pt: "Esta pessoa tem e-mail e recebe os links por lá.",
});

export const linkNeedsAccess = defineProblem("user_inactive", 409, {
  en: "This person is deactivated. Reactivate them first.",
  pt: "Esta pessoa está desativada. Reative-a primeiro.",
});

export const photoChanged = defineProblem("photo_changed", 409, {
  en: "This photo no longer waits for approval.",
  pt: "Esta foto não aguarda mais aprovação.",
});
