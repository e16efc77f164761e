import { redeemMagicLink, requestMagicLink } from "@shelftrail/domain/api/accounts";
import { handlePublic } from "../http/handler";
import { enqueue } from "../jobs/job";
import { limitLinks } from "./limits";
import { mailMagicLinks } from "./linkMail";
import { createLink, findLink } from "./links";
import { changeUser } from "./records";
import { dropCredentials, openSession } from "./sessions";

const NO_COMPANY = "00000000-0000-0000-0000-000000000000";

/** Only the job looks the address up, so the reply is the same for every address. */
export const askForMagicLink = handlePublic(requestMagicLink, async ({ body, services }) => {
  await limitLinks(services, body.email);
  await services.database.inCompany(NO_COMPANY, (tx) => enqueue(tx, mailMagicLinks, [body]));
});

export const signInByLink = handlePublic(redeemMagicLink, async (call) => {
  const spend = await findLink(call.services, "magic", call.body.code);
  return spend(async (tx, user) => {
    if (user.status === "pending") {
      const { code } = await createLink(tx, "invite", user, call.now);
      return { mustSetPassword: true as const, code };
    }
    if (user.emailProven) return openSession(tx, call, user, { byLink: true });
    // Whoever founded this workspace may have typed another person's address.
    await dropCredentials(tx, user.id);
    await changeUser(tx, user.id, { emailProven: true });
    return { ...(await openSession(tx, call, user, { byLink: true })), passwordRemoved: true };
  });
});
