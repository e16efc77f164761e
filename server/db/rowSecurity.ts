import type pg from "pg";

/**
 * The SQL that confines a table's rows to the transaction's company. The subquery runs once a
 * statement, and keeps a plan that is cached for a tiny company from being used on a large one.
 */
export const companyRowsOnly = (table: string, column = "company_id") => `
  alter table ${table} enable row level security;
  create policy own_company on ${table} using (${column} = (select current_company()));`;

const ALREADY_THERE = ["42710", "23505"];

/**
 * Makes the role that requests run as, and lets it use the tables that have row-level security
 * and no others. The owner cannot serve as that role: a superuser bypasses every policy.
 */
export async function secureRows(client: pg.PoolClient): Promise<string> {
  const { rows: names } = await client.query<{ role: string }>(
    "select left(current_user, 48) || '_shelftrail_app' as role",
  );
  const { role } = names[0];
  const quoted = client.escapeIdentifier(role);

  const inspect = async () =>
    (
      await client.query<{ bypasses: boolean }>(
        "select rolsuper or rolbypassrls as bypasses from pg_roles where rolname = $1",
        [role],
      )
    ).rows.at(0);
  // Roles belong to the whole server, so a process on another database may be doing the same.
  const once = (command: string) =>
    client.query(command).catch((error: pg.DatabaseError) => {
      if (!ALREADY_THERE.includes(error.code ?? "")) {
        throw new Error(
          `The database user may not run "${command}". Give it CREATEROLE. ${error.message}`,
        );
      }
    });

  if (!(await inspect())) await once(`create role ${quoted} nologin`);
  await client
    .query(`set role ${quoted}; reset role`)
    .catch(() => once(`grant ${quoted} to current_user`));
  if ((await inspect())?.bypasses)
    throw new Error(`The role ${role} must not bypass row-level security.`);

  const { rows: secured } = await client.query<{ tables: string }>(
    `select string_agg(oid::regclass::text, ', ') as tables from pg_class
     where relrowsecurity and relnamespace = 'public'::regnamespace`,
  );
  await client.query(
    `grant usage on schema public to ${quoted};
     grant select, insert, update, delete on ${secured[0].tables} to ${quoted}`,
  );
  return role;
}
