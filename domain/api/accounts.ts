import { IANAZone } from "luxon";
import { z } from "zod";
import { explain } from "../validation";
import { company } from "./company";
import { defineEndpoint } from "./endpoint";
import { email, filledText, id } from "./fields";
import { user } from "./users";

/**
 * A browser sends this header, set to `cookie`, on the calls that give or end a session. Its
 * refresh token then travels in an HttpOnly cookie and is left out of the bodies.
 */
export const SESSION_MODE_HEADER = "x-session-mode";

export const newPassword = z.string().min(8).max(256);
export const givenPassword = z.string().min(1).max(256);

export const timeZone = filledText(64).refine(
  (name) => /^(UTC|[A-Z][a-z]+\/[\w+/-]+)$/.test(name) && IANAZone.isValidZone(name),
  explain({
    en: "Choose a time zone such as America/Sao_Paulo.",
    pt: "Escolha um fuso horário como America/Sao_Paulo.",
  }),
);

const code = filledText(200);

export const session = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user,
  company,
});
export type Session = z.infer<typeof session>;

export const createWorkspace = defineEndpoint({
  method: "POST",
  path: "/workspaces",
  summary: "Create a company and its first admin",
  access: "public",
  body: z.object({
    companyName: filledText(120),
    timezone: timeZone,
    name: filledText(120),
    email,
    password: newPassword,
  }),
  response: session,
  status: 201,
});

export const signIn = defineEndpoint({
  method: "POST",
  path: "/auth/login",
  summary: "Sign in; 409 with details.workspaces [{id, name}] when the password fits several",
  access: "public",
  body: z.object({ email, password: givenPassword, companyId: id.optional() }),
  response: session,
});

export const requestMagicLink = defineEndpoint({
  method: "POST",
  path: "/auth/magic",
  summary: "Mail a sign-in link",
  access: "public",
  body: z.object({ email }),
  status: 202,
});

export const redeemMagicLink = defineEndpoint({
  method: "POST",
  path: "/auth/magic/redeem",
  summary: "Spend a sign-in link; a pending user gets a code with which to set a password",
  access: "public",
  body: z.object({ code }),
  response: z.union([session, z.object({ mustSetPassword: z.literal(true), code: z.string() })]),
});

export const setPassword = defineEndpoint({
  method: "POST",
  path: "/auth/set-password",
  summary: "Spend an invitation and choose a first password",
  access: "public",
  body: z.object({ code, password: newPassword }),
  response: session,
});

export const confirmEmail = defineEndpoint({
  method: "POST",
  path: "/auth/confirm",
  summary: "Spend the link that proves a new workspace's address",
  access: "public",
  body: z.object({ code }),
});

const heldToken = z.object({ refreshToken: z.string().max(500).optional() });

export const refreshSession = defineEndpoint({
  method: "POST",
  path: "/auth/refresh",
  summary: "Trade a refresh token for new tokens",
  access: "public",
  body: heldToken,
  response: session,
});

export const signOut = defineEndpoint({
  method: "POST",
  path: "/auth/logout",
  summary: "End a session and unbind its push token",
  access: "public",
  body: heldToken,
});

export const registerDevice = defineEndpoint({
  method: "POST",
  path: "/devices",
  summary: "Bind an Expo push token to this session",
  access: "member",
  body: z.object({ token: filledText(200) }),
});
