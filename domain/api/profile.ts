import { z } from "zod";
import { LANGUAGES } from "../language";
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
  response: z.object({
    user,
    company,
    emailProven: z.boolean(),
    /** False shortly after signing in by magic link, which is the way to a new password. */
    needsCurrentPassword: z.boolean(),
  }),
});

export const updateProfile = defineEndpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change one's language or photo; a promoter's changed photo waits for approval",
  access: "member",
  body: z.object({ language: z.enum(LANGUAGES).optional(), photoUrl: mediaUrl.optional() }),
  response: user,
});

export const changePassword = defineEndpoint({
  method: "POST",
  path: "/me/password",
  summary: "Choose a new password and end one's other sessions",
  access: "member",
  body: z.object({ currentPassword: givenPassword.optional(), password: newPassword }),
});

export const eraseAccount = defineEndpoint({
  method: "POST",
  path: "/me/erase",
  summary: "Delete one's own account; past visits stay under a pseudonym",
  access: "member",
  body: z.object({ password: givenPassword }),
});
