import { z } from "zod";
import { LANGUAGES } from "../language";
import { defineProblem } from "../problem";
import { givenPassword, newPassword } from "./accounts";
import { company } from "./company";
import { defineEndpoint } from "./endpoint";
import { mediaUrl } from "./media";
import { user } from "./users";

export const getProfile = defineEndpoint({
  method: "GET",
  path: "/me",
  summary: "The signed-in user and their company",
  access: "member",
  polled: true,
  response: z.object({
    user,
    company,
    emailProven: z.boolean(),
    /** False once a magic link has ended a founder's unproven password, until they choose another. */
    hasPassword: z.boolean().default(true),
    /** False shortly after signing in by magic link, which is the way to a new password. */
    needsCurrentPassword: z.boolean(),
  }),
});

export const updateProfile = defineEndpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change one's language, photo or notices; a promoter's changed photo waits for approval",
  access: "member",
  body: z.object({
    language: z.enum(LANGUAGES).optional(),
    photoUrl: mediaUrl.optional(),
    lateNotices: z.boolean().optional(),
  }),
  response: user,
});

export const changePassword = defineEndpoint({
  method: "POST",
  path: "/me/password",
  summary: "Choose a new password and end one's other sessions and unused links",
  access: "member",
  body: z.object({ currentPassword: givenPassword.optional(), password: newPassword }),
});

export const eraseAccount = defineEndpoint({
  method: "POST",
  path: "/me/erase",
  summary: "Delete one's own account; past visits stay under a pseudonym",
  access: "member",
  afterDeactivation: true,
  body: z.object({ password: givenPassword }),
});

export const resendConfirmation = defineEndpoint({
  method: "POST",
  path: "/me/confirmation",
  summary: "Mail again the link that proves one's address",
  access: "member",
  status: 202,
});

export const wrongPassword = defineProblem("wrong_password", 422, {
  en: "This is not your current password.",
  pt: "Esta não é a sua senha atual.",
});

export const photoNotPicture = defineProblem("photo_not_picture", 415, {
  en: "A photo must be a JPG or PNG picture.",
  pt: "A foto precisa ser uma imagem JPG ou PNG.",
});
