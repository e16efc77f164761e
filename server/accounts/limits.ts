import {
  ACCOUNT_LIMITS,
  tooManyLinks,
  tooManySignIns,
  tooManyWorkspaces,
} from "@shelftrail/domain/api/accounts";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import type { Services } from "../services";
import { digestOf } from "./secrets";

const { failedSignIns, mailedLinks, foundings } = ACCOUNT_LIMITS;

function countAttempt(
  { database, clock }: Services,
  key: string,
  { most, minutes }: { most: number; minutes: number },
) {
  const now = clock.now();
  const expiry = new Date(now.getTime() + minutes * MINUTE_MS);
  return database.privileged.addAttempt(key, most, now, expiry);
}

/** Counts a mailed link against `target`, or refuses it. Not to be called inside a transaction. */
export async function limitLinks(services: Services, target: string) {
  if (!(await countAttempt(services, digestOf(`link ${target}`), mailedLinks)))
    throw tooManyLinks();
}

export async function limitFoundings(services: Services, ip: string) {
  if (!(await countAttempt(services, digestOf(`workspace ${ip}`), foundings)))
    throw tooManyWorkspaces();
}

/**
 * Runs a password check, which gives something falsy for a wrong one. The limit is judged again
 * after it, so guesses sent at once learn no more than guesses in a row, and right passwords
 * sent at once use up nothing.
 */
export async function limitGuesses<Verdict>(
  services: Services,
  target: string,
  check: () => Promise<Verdict>,
): Promise<Verdict> {
  const key = digestOf(`password ${target}`);
  const isOpen = async () =>
    (await services.database.privileged.countAttempts(key, services.clock.now())) <
    failedSignIns.most;

  if (!(await isOpen())) throw tooManySignIns();
  const verdict = await check();
  if (!(await (verdict ? isOpen() : countAttempt(services, key, failedSignIns))))
    throw tooManySignIns();
  return verdict;
}
