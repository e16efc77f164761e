import { setTimeout as sleep } from "node:timers/promises";
import { signIn } from "@shelftrail/domain/api/accounts";
import { createTokens } from "../../../server/http/tokens";
import { createLog, realServices } from "../../../server/realServices";
import { startServer } from "../../../server/server";
import { readSettings } from "../../../server/settings";
import { DEMO_PASSWORD } from "../../logins";
import { apiClient } from "../apiClient";
import { startMailInbox } from "../mailInbox";
import { movableClock } from "../movableClock";

/** A server on the dev database whose clock can be moved, so that history is made by real calls. */
export async function openStage(environment: Record<string, string>) {
  const inbox = await startMailInbox();
  const settings = readSettings({
    ...environment,
    HOST: "127.0.0.1",
    PORT: "0",
    SMTP_URL: inbox.url,
  });
  const clock = movableClock();
  const services = { ...(await realServices(settings, createLog("error"))), clock };
  const server = await startServer(services);
  const tokens = createTokens(services);
  const anyone = apiClient(server.url);

  return {
    clock,
    anyone,
    database: services.database,

    /** Signs in. The token stays fresh wherever the clock goes. */
    async enter(email: string) {
      const { accessToken, user } = await anyone.call(signIn, {
        body: { email, password: DEMO_PASSWORD },
      });
      const claims = tokens.read("access", accessToken);
      return { ...user, ...apiClient(server.url, () => tokens.issue("access", claims)) };
    },

    async codeMailedTo(email: string): Promise<string> {
      for (let waited = 0; waited < 600; waited++) {
        const code = /code=(\w+)/.exec(inbox.mails.find(({ to }) => to === email)?.text ?? "")?.[1];
        if (code) return code;
        await sleep(100);
      }
      throw new Error(`No mail reached ${email}`);
    },

    async close() {
      await server.stop();
      await inbox.close();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof openStage>>;
export type Player = Awaited<ReturnType<Stage["enter"]>>;
