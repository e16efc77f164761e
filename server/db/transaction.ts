import { createHash } from "node:crypto";
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from "kysely";
import type pg from "pg";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

/** SQL that PostgreSQL plans once a connection. For hot paths whose plan suits every company. */
export interface Statement<Row> {
  name: string;
  text: string;
  /** Only carries the type of its rows. */
  row?: Row;
}

export const statement = <Row>(text: string): Statement<Row> => ({
  name: createHash("sha256").update(text).digest("base64url"),
  text,
});

/** One transaction in which row-level security shows a single company. */
export interface Tx {
  companyId: string;
  db: Db;
  /** Statements that are started together travel in one round trip, and run in that order. */
  run<Row>(statement: Statement<Row>, values?: unknown[]): Promise<Row[]>;
}

export const queryBuilder = <Schema = Tables>(pool: PostgresPool) =>
  new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

/** Runs `work` as the row-secured role, and commits unless it throws. */
export async function transact<Result>(
  pool: pg.Pool,
  role: string,
  companyId: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let open = true;
  let broken = false;
  // The connection serves another company next, so a query that comes too late must not reach it.
  const query = (config: pg.QueryConfig) =>
    open ? client.query(config) : Promise.reject(new Error("This transaction has ended"));
  const connection = {
    query: (text: string, values: unknown[]) => query({ text, values }),
    release() {},
  } as unknown as PostgresPoolClient;
  let db: Db | undefined;

  try {
    await client.query(
      `begin; set local role ${client.escapeIdentifier(role)};
       set local app.company_id = ${client.escapeLiteral(companyId)}`,
    );
    const result = await work({
      companyId,
      get db() {
        return (db ??= queryBuilder({ connect: async () => connection, end: async () => {} }));
      },
      run: async ({ name, text }, values) => (await query({ name, text, values })).rows,
    }).finally(() => (open = false));
    const { command } = await client.query("commit");
    if (command !== "COMMIT") throw new Error("A failed statement rolled the transaction back");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
