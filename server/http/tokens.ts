import { noSession } from "@shelftrail/domain/api/problems";
import { DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { createSigner, createVerifier } from "fast-jwt";
import type { Services } from "../services";

export const SESSION_LIFE_MS = 60 * DAY_MS;

/** The cookie that lets a browser's images and links download. It holds a "files" token. */
export const FILES_COOKIE = "shelftrail_files";

const LIFE_MS = { access: 15 * MINUTE_MS, files: SESSION_LIFE_MS };
type Purpose = keyof typeof LIFE_MS;

export interface Claims {
  companyId: string;
  sessionId: string;
}

/** Signs and checks tokens synchronously, so that they never queue behind password hashing. */
export function createTokens({ settings, clock }: Pick<Services, "settings" | "clock">) {
  const key = settings.APP_SECRET;
  const sign = createSigner({ key, algorithm: "HS256", noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ["HS256"],
    ignoreExpiration: true,
    cache: 10_000,
  });
  const seconds = (afterMs = 0) => Math.floor((clock.now().getTime() + afterMs) / 1000);

  return {
    issue: (purpose: Purpose, { companyId, sessionId }: Claims): string =>
      sign({ companyId, sessionId, aud: purpose, exp: seconds(LIFE_MS[purpose]) }),

    read(purpose: Purpose, token: string): Claims {
      let claims: Claims & { aud: Purpose; exp: number };
      try {
        claims = verify(token);
      } catch {
        throw noSession();
      }
      if (claims.aud !== purpose || claims.exp <= seconds()) throw noSession();
      return claims;
    },
  };
}

export type Tokens = ReturnType<typeof createTokens>;
