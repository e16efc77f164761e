import { z } from "zod";
import { defineProblem } from "../problem";
import { explain } from "../validation";
import { company, currency, timeZone } from "./company";
import { defineEndpoint } from "./endpoint";
import { email, filledText, id } from "./fields";
import { phone, user } from "./users";

/**
 * A browser sends this header, set to `cookie`, on the calls that give or end a session. Its
 * refresh token then travels in an HttpOnly cookie and is left out of the bodies.
 */
export const SESSION_MODE_HEADER = "x-session-mode";

export const ACCOUNT_LIMITS = {
  failedSignIns: { most: 10, minutes: 15 },
  mailedLinks: { most: 5, minutes: 60 },
  unprovenInvitations: 200,
  foundings: { most: 30, minutes: 60 },
  /** What every workspace but a server's first starts with, until the operator raises it. */
  laterWorkspaces: { dailyInvitations: 500, mediaAllowanceMb: 2000 },
} as const;

/** The Android notification channel that the app makes and that every push names. */
export const PUSH_CHANNEL = "default";

export const newPassword = z.string().min(8).max(256);
export const givenPassword = z.string().min(1).max(256);

const code = filledText(200);

const session = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user,
  company,
  signedOut: z
    .boolean()
    .optional()
    .describe("This session was signed out from elsewhere, and can only hand in finished work"),
  passwordRemoved: z
    .boolean()
    .optional()
    .describe("The link proved the address and so ended the password that was set before"),
});
export type Session = z.infer<typeof session>;

export const getSignUp = defineEndpoint({
  method: "GET",
  path: "/workspaces/sign-up",
  summary: "Whether this server takes a new workspace",
  access: "public",
  response: z.object({ open: z.boolean() }),
});

export const createWorkspace = defineEndpoint({
  method: "POST",
  path: "/workspaces",
  summary: "Create a company and its first admin; after the first, only where sign-up is open",
  access: "public",
  body: z.object({
    companyName: filledText(120),
    timezone: timeZone,
    currency: currency.optional(),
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
  body: z
    .object({
      email: email.optional(),
      phone: phone.optional(),
      password: givenPassword,
      companyId: id.optional(),
    })
    .refine((sent) => !sent.email !== !sent.phone, {
      path: ["email"],
      ...explain({
        en: "Give either an e-mail or a phone number.",
        pt: "Informe um e-mail ou um telefone.",
      }),
    }),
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
  summary: "Spend an invitation or an access link, and choose a password",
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

export const wrongCredentials = defineProblem("wrong_credentials", 401, {
  en: "Wrong e-mail or password",
  pt: "E-mail ou senha incorretos",
});

export const wrongPhoneCredentials = defineProblem(wrongCredentials.code, 401, {
  en: "Wrong phone number or password",
  pt: "Telefone ou senha incorretos",
});

export const signedOutEverywhere = defineProblem("signed_out", 403, {
  en: "This device was signed out of your account. Sign in again.",
  pt: "Este aparelho foi desconectado da sua conta. Entre novamente.",
});

export const signUpClosed = defineProblem("sign_up_closed", 403, {
  en: "This server takes no new workspaces. Ask your company's admin for an invitation, or ask whoever runs the server.",
  pt: "Este servidor não aceita novas empresas. Peça um convite ao administrador da sua empresa ou fale com quem mantém o servidor.",
});

export const chooseWorkspace = defineProblem<{ workspaces: { id: string; name: string }[] }>(
  "choose_workspace",
  409,
  {
    en: "You work for more than one company. Choose which one to open.",
    pt: "Você trabalha para mais de uma empresa. Escolha qual abrir.",
  },
);

export const linkNotValid = defineProblem("link_not_valid", 400, {
  en: "This link has expired or was already used. Ask for a new one.",
  pt: "Este link expirou ou já foi usado. Peça um novo.",
});

export const emailUnproven = defineProblem("email_unproven", 409, {
  en: "This address has a workspace that is not confirmed yet. Confirm it first, or sign in to it with an e-mailed link.",
  pt: "Este e-mail tem uma empresa ainda não confirmada. Confirme-a primeiro ou entre nela com um link por e-mail.",
});

const { failedSignIns, mailedLinks, unprovenInvitations, foundings } = ACCOUNT_LIMITS;

export const tooManySignIns = defineProblem("too_many_sign_ins", 429, {
  en: `The limit is ${failedSignIns.most} wrong passwords in ${failedSignIns.minutes} minutes. Wait, or sign in with an e-mailed link.`,
  pt: `O limite é de ${failedSignIns.most} senhas erradas em ${failedSignIns.minutes} minutos. Aguarde ou entre com um link por e-mail.`,
});

export const tooManyLinks = defineProblem("too_many_links", 429, {
  en: `The limit is ${mailedLinks.most} links an hour for one address. Use one that was already sent, or try later.`,
  pt: `O limite é de ${mailedLinks.most} links por hora para um e-mail. Use um dos já enviados ou tente mais tarde.`,
});

export const tooManyInvitations = defineProblem("too_many_invitations", 409, {
  en: `Until its admin's e-mail is confirmed, a workspace can invite ${unprovenInvitations} people at most. Use the link that we mailed.`,
  pt: `Até o e-mail do administrador ser confirmado, a empresa pode convidar no máximo ${unprovenInvitations} pessoas. Use o link que enviamos.`,
});

export const tooManyInvitationsToday = defineProblem(
  "too_many_invitations_today",
  429,
  ({ limit }: { limit: number }) => ({
    en: `This workspace can e-mail ${limit} invitations a day. Go on tomorrow, or ask whoever runs the server to raise that.`,
    pt: `Esta empresa pode enviar ${limit} convites por e-mail por dia. Continue amanhã ou peça a quem mantém o servidor que aumente o limite.`,
  }),
);

export const tooManyWorkspaces = defineProblem("too_many_workspaces", 429, {
  en: `The limit is ${foundings.most} new workspaces an hour from one IP address. Try later.`,
  pt: `O limite é de ${foundings.most} novas empresas por hora de um mesmo endereço IP. Tente mais tarde.`,
});
