import { randomUUID } from "node:crypto";
import { confirmEmail, createWorkspace, emailUnproven } from "@shelftrail/domain/api/accounts";
import { resendConfirmation } from "@shelftrail/domain/api/profile";
import { dayIn } from "@shelftrail/domain/rules/dates";
import { issueBadge } from "../badges/records";
import { onViolation } from "../db/errors";
import type { Tx } from "../db/transaction";
import { handleInSteps, handlePublic } from "../http/handler";
import { enqueue } from "../jobs/job";
import { limitLinks } from "./limits";
import { mailConfirmation } from "./linkMail";
import { findLink } from "./links";
import { hashPassword, storeHash } from "./passwords";
import { changeUser } from "./records";
import { openSession } from "./sessions";

export const onSecondUnproven = onViolation("users_one_unproven", emailUnproven);

const askToConfirm = (tx: Tx, userId: string) =>
  enqueue(tx, mailConfirmation, [{ companyId: tx.companyId, userId }]);

export const foundWorkspace = handlePublic(createWorkspace, async (call) => {
  const { services, language, now } = call;
  const { companyName, timezone, name, email, password } = call.body;
  const hash = await hashPassword(password);

  return services.database.inCompany(randomUUID(), async (tx) => {
    await tx.db
      .insertInto("companies")
      .values({ name: companyName, timezone, createdAt: now })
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
