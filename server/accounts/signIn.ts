import {
  chooseWorkspace,
  signIn,
  wrongCredentials,
  wrongPhoneCredentials,
} from "@shelftrail/domain/api/accounts";
import type { Parsed } from "@shelftrail/domain/api/endpoint";
import { accountInactive } from "@shelftrail/domain/api/problems";
import { phoneKey } from "@shelftrail/domain/rules/phone";
import { handlePublic } from "../http/handler";
import type { Services } from "../services";
import { limitGuesses } from "./limits";
import { passwordFits, storedHash } from "./passwords";
import { lockUser } from "./records";
import { openSession } from "./sessions";

/** The accounts that the password opens, or undefined if it opens none. */
async function fittingAccounts(
  { database }: Services,
  { password, companyId, ...contact }: Parsed<typeof signIn, "body">,
) {
  const accounts = (await database.privileged.accountsOf(contact)).filter(
    (account) => account.hash && (!companyId || account.companyId === companyId),
  );
  const hashes = accounts.length > 0 ? accounts.map(({ hash }) => hash) : [null];
  const fits = await Promise.all(hashes.map((hash) => passwordFits(password, hash)));
  return fits.includes(true) ? accounts.filter((_, i) => fits[i]) : undefined;
}

export const signInByPassword = handlePublic(signIn, async (call) => {
  const { body, request, services } = call;
  const target = body.phone ? phoneKey(body.phone) : body.email;
  const fitting = await limitGuesses(services, `${target} ${request.ip}`, () =>
    fittingAccounts(services, body),
  );
  if (!fitting) throw body.phone ? wrongPhoneCredentials() : wrongCredentials();

  const active = fitting.filter(({ status }) => status === "active");
  if (active.length === 0) throw accountInactive();
  if (active.length > 1) {
    throw chooseWorkspace({
      workspaces: active.map(({ companyId, companyName }) => ({
        id: companyId,
        name: companyName,
      })),
    });
  }

  const [account] = active;
  return services.database.inCompany(account.companyId, async (tx) => {
    const user = await lockUser(tx, account.id);
    // Either may have changed while this request waited for its turn to hash.
    if ((await storedHash(tx, user.id)) !== account.hash) throw wrongCredentials();
    if (user.status !== "active") throw accountInactive();
    return openSession(tx, call, user);
  });
});
