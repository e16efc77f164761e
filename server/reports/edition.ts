import type { VisitFilter } from "@shelftrail/domain/api/history";
import type { Task } from "@shelftrail/domain/api/visits";
import type { Language } from "@shelftrail/domain/language";
import { dayIn } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import type { Services } from "../services";
import { localTimeIn } from "./localTime";
import type { Selection } from "./matching";
import { WORDS } from "./words";

async function versionFinder({ db }: Tx) {
  const versions = await db
    .selectFrom("templateVersions as tv")
    .leftJoin("brands as b", "b.id", "tv.brandId")
    .select(["tv.templateId", "tv.version", "tv.name", "b.name as brand"])
    .execute();
  const ofTemplate: Partial<Record<string, typeof versions>> = {};
  for (const found of versions) (ofTemplate[found.templateId] ??= [])[found.version] = found;
  return ({ templateId, templateVersion }: Pick<Task, "templateId" | "templateVersion">) =>
    ofTemplate[templateId]?.at(templateVersion);
}

/** What one export shows, and for whom. */
export async function editionOf(
  tx: Tx,
  selection: Selection,
  { language, services }: { language: Language; services: Services },
) {
  const company = await tx.db
    .selectFrom("companies")
    .select(["id", "name", "timezone", "currency"])
    .executeTakeFirstOrThrow();
  return {
    selection,
    services,
    company,
    language,
    words: WORDS[language],
    today: dayIn(company.timezone, services.clock.now()),
    localTime: localTimeIn(company.timezone),
    versionOf: await versionFinder(tx),
    publicUrl: services.settings.PUBLIC_URL,
  };
}

export type Edition = Awaited<ReturnType<typeof editionOf>>;

/** A file's name without its ending. */
export const baseName = (title: string, { brand, chain, from, to }: VisitFilter) =>
  [title, brand, chain, from, to]
    .flatMap(
      (part) =>
        part
          ?.slice(0, 40)
          .match(/[\p{L}\p{N}]+/gu)
          ?.join("-") ?? [],
    )
    .join("_");
