import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";
import { loadEnvironment } from "../../server/settings";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/run/postgresql", "/tmp"];
const NO_SUCH_ROLE_OR_RIGHT = /^(28|42501)/;

/** The address of a database on the server of `DATABASE_URL`, or else on the one that psql would use. */
export function databaseUrl(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = "5432", PGUSER = userInfo().username } = loadEnvironment();
  if (DATABASE_URL) return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socket ?? "localhost");
  return `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/${name}`;
}

async function administer(work: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(databaseUrl("postgres"));
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { code = "", message } = error as pg.DatabaseError;
    const advice = NO_SUCH_ROLE_OR_RIGHT.test(code)
      ? `Give yourself a role:\n  sudo -u postgres createuser --createdb --createrole ${client.user}`
      : "Start your PostgreSQL server, or set DATABASE_URL to its address.";
    throw new Error(`PostgreSQL: ${message || code}\n${advice}`);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function createDatabase(name: string): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount) return;
    await client.query(
      `create database ${client.escapeIdentifier(name)} template template0 encoding 'UTF8' locale 'C'`,
    );
  });
  return databaseUrl(name);
}

export const dropDatabase = (name: string) =>
  administer((client) => client.query(`drop database if exists ${client.escapeIdentifier(name)}`));
