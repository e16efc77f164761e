import { randomUUID } from "node:crypto";
import {
  confirmEmail,
  createWorkspace,
  emailUnproven,
  signUpClosed,
} from "@shelftrail/domain/api/accounts";
import { resendConfirmation } from "@shelftrail/domain/api/profile";
import type { Translated } from "@shelftrail/domain/language";
import { dayIn } from "@shelftrail/domain/rules/dates";
import { issueBadge } from "../badges/records";
import { onViolation } from "../db/errors";
import type { Tx } from "../db/transaction";
import { handleInSteps, handlePublic } from "../http/handler";
import { enqueue } from "../jobs/job";
import { limitFoundings, limitLinks } from "./limits";
import { mailConfirmation } from "./linkMail";
import { findLink } from "./links";
import { hashPassword, storeHash } from "./passwords";
import { changeUser } from "./records";
import { openSession } from "./sessions";
import { admitCompany, isSignUpOpen } from "./signUp";

export const USUAL_CURRENCY: Translated = { en: "USD", pt: "BRL" };

export const onSecondUnproven = onViolation("users_one_unproven", emailUnproven);

const askToConfirm = (tx: Tx, userId: string) =>
  enqueue(tx, mailConfirmation, [{ companyId: tx.companyId, userId }]);

export const foundWorkspace = handlePublic(createWorkspace, async (call) => {
  const { services, language, now } = call;
  const { companyName, timezone, name, email, password } = call.body;
  const currency = call.body.currency ?? USUAL_CURRENCY[language];
  if (!(await isSignUpOpen(services))) throw signUpClosed();
  await limitFoundings(services, call.request.ip);
  const hash = await hashPassword(password);

  return services.database.inCompany(randomUUID(), async (tx) => {
    const allowances = await admitCompany(tx, services);
    await tx.db
      .insertInto("companies")
      .values({ name: companyName, timezone, currency, createdAt: now, ...allowances })
      .execute();
    const founder = await tx.db
      .insertInto("users")
      .values({ name, email, language, role: "admin", status: "active", emailProven: false })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(onSecondUnproven);
    await storeHash(tx, founder.id, hash);
    await issueBadge(tx, founder.id, dayIn(timezone, now));
    await askToConfirm(tx, founder.id);
    return openSession(tx, call, founder);
  });
});

export const proveAddress = handlePublic(confirmEmail, async ({ services, body }) => {
  const spend = await findLink(services, "confirm", body.code);
  await spend((tx, user) => changeUser(tx, user.id, { emailProven: true }));
});

export const askToConfirmAgain = handleInSteps(
  resendConfirmation,
  async ({ actor, services, transact }) => {
    await limitLinks(services, actor.id);
    await transact((tx) => askToConfirm(tx, actor.id));
  },
);
