import { parseArgs } from "node:util";
import { timeZone } from "@shelftrail/domain/api/company";
import { email, filledText, id } from "@shelftrail/domain/api/fields";
import { LANGUAGES } from "@shelftrail/domain/language";
import { MEGABYTE } from "@shelftrail/domain/limits";
import { parseInput } from "@shelftrail/domain/validation";
import { z } from "zod";
import type { Database } from "../db/database";
import type { Tx } from "../db/transaction";
import { appAddress } from "../notices/letter";
import { addCompany, companyOverview, listCompanies, type CompanyOverview } from "./operator";
import { removeWorkspace } from "./removal";

const allowance = z
  .union([
    z.literal("unlimited").transform(() => null),
    z
      .string()
      .regex(/^\d{1,9}$/)
      .transform(Number),
  ])
  .optional();

const amount = (value: number | null) => value?.toLocaleString("en-US") ?? "unlimited";

/** A stranger wrote the name, so it must not steer the terminal. */
const printable = (text: string) => text.replace(/\p{C}/gu, " ");

const describe = (company: CompanyOverview) =>
  `${company.id}  ${printable(company.name)}
  created      ${company.createdAt.slice(0, 10)}
  admins       ${company.admins.join(", ")}
  people       ${amount(company.people)}
  media, MB    ${amount(Math.ceil(company.mediaBytes / MEGABYTE))} of ${amount(company.mediaAllowanceMb)}
  invitations  ${amount(company.dailyInvitations)} a day`;

async function findCompany(tx: Tx) {
  const company = await companyOverview(tx);
  if (!company) throw new Error(`No company has the id ${tx.companyId}.`);
  return company;
}

/** Checks its arguments at once, and gives the work that needs the database. */
const command =
  <Shape extends z.ZodRawShape>(
    shape: Shape,
    run: (database: Database, given: z.output<z.ZodObject<Shape>>) => Promise<string>,
  ) =>
  (args: string[]) => {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: "id" in shape,
      options: Object.fromEntries(Object.keys(shape).map((name) => [name, { type: "string" }])),
    });
    const given = parseInput(z.object(shape), {
      id: positionals.join(" ") || undefined,
      ...values,
    });
    return (database: Database) => run(database, given);
  };

const list = command({}, async (database) => {
  const companies = await listCompanies(database);
  return companies.map(describe).join("\n\n") || "There are no companies yet.";
});

const add = command(
  {
    name: filledText(120),
    timezone: timeZone,
    admin: filledText(120),
    email,
    language: z.enum(LANGUAGES).default("en"),
  },
  async (database, { name, timezone, admin, ...contact }) => {
    const added = await addCompany(database, {
      name,
      timezone,
      admin: { ...contact, name: admin },
    });
    const PUBLIC_URL = process.env.PUBLIC_URL?.replace(/\/$/, "") ?? "";
    return `${describe(await database.inCompany(added.id, findCompany))}

The running server mails its admin an invitation. This link does the same:
${appAddress({ PUBLIC_URL }, added.link)}`;
  },
);

const allow = command({ id, "media-mb": allowance, invitations: allowance }, (database, given) =>
  database.inCompany(given.id, async (tx) => {
    const { "media-mb": mediaAllowanceMb, invitations: dailyInvitations } = given;
    if (mediaAllowanceMb === undefined && dailyInvitations === undefined)
      throw new Error("Give --media-mb or --invitations.");
    await tx.db.updateTable("companies").set({ mediaAllowanceMb, dailyInvitations }).execute();
    return describe(await findCompany(tx));
  }),
);

const remove = command({ id, name: z.string().optional() }, (database, given) =>
  database.inCompany(given.id, async (tx) => {
    const name = printable((await findCompany(tx)).name);
    if (given.name !== name)
      throw new Error(`Nothing was removed. To confirm, give its name with --name: ${name}`);
    await removeWorkspace(tx);
    return `${name} was removed. The running server deletes its files.`;
  }),
);

export const COMPANY_COMMANDS = new Map(Object.entries({ list, add, allow, remove }));
