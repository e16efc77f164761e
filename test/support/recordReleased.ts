import { MIGRATIONS } from "../../server/db/migrations";

/** Gives an empty database the tables of 1.1.0, which a server will then bring up to date. */
export async function createReleasedTables(client) {
  // There is no job queue yet for a function to refer to.
  await client.query(`set check_function_bodies = off;
    create table kysely_migration (name varchar(255) primary key, timestamp varchar(255) not null)`);
  for (const [name, text] of Object.entries(MIGRATIONS).filter(([each]) => each < "014")) {
    await client.query(text);
    await client.query("insert into kysely_migration values ($1, $2)", [
      name,
      new Date().toISOString(),
    ]);
  }
}
