import { openClientPhoto } from "@shelftrail/domain/api/clientLinks";
import { LISTED_REASONS, reasonIn } from "@shelftrail/domain/api/companyReasons";
import { pathOf } from "@shelftrail/domain/api/endpoint";
import type { VisitFilter } from "@shelftrail/domain/api/history";
import { notFound } from "@shelftrail/domain/api/problems";
import type { Language } from "@shelftrail/domain/language";
import { dayIn } from "@shelftrail/domain/rules/dates";
import { loadCompany } from "../accounts/records";
import { digestOf } from "../accounts/secrets";
import { fairGate } from "../fairGate";
import type { Exchange, Transact } from "../http/handler";
import { editionOf } from "../reports/edition";
import { selectionOf } from "../reports/matching";

// Whatever a link gives out is named field by field, in this folder. No row goes out whole.

/** A client's tools may refresh without end, and must leave the company's own people their connections. */
const reading = fairGate({ total: 6, each: 3 });

/** Whoever holds this token, with the ways to read their one brand. Throws if it opens nothing. */
export async function clientWith(token: string, { services, reply }: Exchange) {
  reply.headers({
    "referrer-policy": "no-referrer",
    "x-robots-tag": "noindex, nofollow, noarchive",
  });
  const link = await services.database.privileged.brandOfLink(digestOf(token));
  if (!link) throw notFound();
  const { companyId, brandId, brand } = link;
  const transact: Transact = (work) =>
    reading.run(companyId, () => services.database.inCompany(companyId, work));
  const company = await transact(loadCompany);
  const listedReasons = [...company.notDoneReasons, ...LISTED_REASONS];

  return {
    token,
    brandId,
    brand,
    transact,
    today: dayIn(company.timezone, services.clock.now()),
    editionOf: ({ from, to, chain, storeId }: VisitFilter, language: Language) =>
      transact(async (tx) => {
        const selection = await selectionOf(tx, { from, to, chain, storeId, brand });
        return editionOf(
          tx,
          { ...selection, forClient: true, forLink: true },
          { language, services },
        );
      }),
    /** Any other reason was typed freely, and may name anyone. */
    shownReason: (reason: string | null, language: Language) =>
      reason && listedReasons.includes(reason) ? reasonIn(language, reason) : null,
    photoPath: (visitId: string, mediaId: string) =>
      pathOf(openClientPhoto, { token, visitId, mediaId }),
  };
}

export type Client = Awaited<ReturnType<typeof clientWith>>;
