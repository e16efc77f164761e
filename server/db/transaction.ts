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

/** A list of ids whose length the planner cannot see, since it would plan a statement anew for each. */
export const idList = (parameter: string) => `(select ${parameter}::uuid[])::uuid[]`;

/** One transaction in which row-level security shows a single company. */
export interface Tx {
  companyId: string;
  db: Db;
  /** Statements that are started together travel in one round trip, and run in that order. */
  run<Row>(statement: Statement<Row>, values?: unknown[]): Promise<Row[]>;
  /** Sends the commit along with these statements, already started, instead of after their replies. */
  commitWith(statements: Promise<unknown>): void;
}

export const queryBuilder = <Schema = Tables>(pool: PostgresPool) =>
  new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

/** Gathers what is sent in one turn of the event loop into one write. */
function send(client: pg.PoolClient, config: pg.QueryConfig | string) {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return client.query(config);
}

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
  let db: Db | undefined;
  const unanswered: Promise<unknown>[] = [];
  // The connection serves another company next, so a query that comes too late must not reach it.
  const query = (config: pg.QueryConfig) =>
    open ? send(client, config) : Promise.reject(new Error("This transaction has ended"));
  const connection = {
    query: (text: string, values: unknown[]) => query({ text, values }),
    release() {},
  } as unknown as PostgresPoolClient;

  const tx: Tx = {
    companyId,
    get db() {
      return (db ??= queryBuilder({ connect: async () => connection, end: async () => {} }));
    },
    run: async ({ name, text }, values) => (await query({ name, text, values })).rows,
    commitWith(statements) {
      statements.catch(() => {});
      unanswered.push(statements);
    },
  };

  try {
    const begin = `begin; set local role ${client.escapeIdentifier(role)};
      set local app.company_id = ${client.escapeLiteral(companyId)}`;
    tx.commitWith(send(client, begin));
    const result = await work(tx).finally(() => (open = false));
    const [{ command }] = await Promise.all([send(client, "commit"), ...unanswered]);
    if (command !== "COMMIT") throw new Error("A failed statement rolled the transaction back");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
