import { registerDevice } from "@shelftrail/domain/api/accounts";
import { noSession } from "@shelftrail/domain/api/problems";
import { onViolation } from "../db/errors";
import { handleInSteps } from "../http/handler";

export const bindDevice = handleInSteps(
  registerDevice,
  async ({ actor, body: { token }, services, transact }) => {
    await services.database.privileged.forgetDevices([token]);
    const owner = { userId: actor.id, sessionId: actor.sessionId };
    await transact(({ db }) =>
      db
        .insertInto("devices")
        .values({ token, ...owner })
        .onConflict((conflict) => conflict.columns(["token", "companyId"]).doUpdateSet(owner))
        .execute(),
    ).catch(onViolation("devices_session_id_fkey", noSession));
  },
);
