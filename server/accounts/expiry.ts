import { SESSION_LIFE_MS } from "../http/tokens";
import { inEachCompany } from "../jobs/eachCompany";
import type { Job } from "../jobs/job";

/** Only tidies: whatever has run out is already refused when it is used. */
export const forgetExpired: Job<object> = {
  name: "forget_expired_credentials",
  every: "41 3 * * *",
  async run(_, services) {
    const now = services.clock.now();
    const idleSince = new Date(now.getTime() - SESSION_LIFE_MS);
    await services.database.privileged.forgetAttempts(now);
    await inEachCompany(services, async ({ db }) => {
      await db.deleteFrom("links").where("expiresAt", "<", now.toISOString()).execute();
      await db.deleteFrom("sessions").where("lastUsedAt", "<", idleSince.toISOString()).execute();
    });
  },
};
