import { ACCOUNT_LIMITS, getSignUp, signUpClosed } from "@shelftrail/domain/api/accounts";
import { statement, type Tx } from "../db/transaction";
import { handlePublic } from "../http/handler";
import type { Services } from "../services";

export const isSignUpOpen = async ({ settings, database }: Services) =>
  settings.OPEN_SIGN_UP || !(await database.privileged.hasCompanies());

export const showSignUp = handlePublic(getSignUp, async ({ services }) => ({
  open: await isSignUpOpen(services),
}));

const claimFirstPlace = statement<{ isFirst: boolean }>(
  `select claim_first_company() as "isFirst"`,
);

/**
 * The allowances of the company that this transaction is about to found. The first is the
 * operator's own and has none; any later one is a stranger's.
 */
export async function admitCompany(tx: Tx, { settings }: Services) {
  const [{ isFirst }] = await tx.run(claimFirstPlace);
  if (isFirst) return {};
  if (!settings.OPEN_SIGN_UP) throw signUpClosed();
  return ACCOUNT_LIMITS.laterWorkspaces;
}
