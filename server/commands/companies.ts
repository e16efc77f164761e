import { pino } from "pino";
import { openDatabase } from "../db/database";
import { loadEnvironment, readDatabaseUrl } from "../settings";
import { COMPANY_COMMANDS } from "../team/operatorCommands";

const USAGE = `Usage: npm run companies -- COMMAND

Works on the database at DATABASE_URL.

  list
      Every company, with its id, admins, size and allowances.
  add --name NAME --timezone ZONE --admin NAME --email ADDRESS [--language en|pt]
      Adds a company without allowances, and invites its admin.
  allow ID [--media-mb NUMBER|unlimited] [--invitations NUMBER|unlimited]
      Sets how much media a company may store, and how many invitations it may mail a day.
  remove ID --name NAME
      Deletes a company and all of its data for good. Its name confirms that.`;

const [name, ...args] = process.argv.slice(2);
const chosen = COMPANY_COMMANDS.get(name);
const wantsHelp = process.argv.includes("--help");
if (!chosen || wantsHelp) {
  console.log(USAGE);
  process.exit(wantsHelp ? 0 : 2);
}

try {
  const work = chosen(args);
  const database = await openDatabase(readDatabaseUrl(loadEnvironment()), pino({ level: "error" }));
  console.log(await work(database).finally(() => database.close()));
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || `The database cannot be opened. ${code}`);
  process.exit(1);
}
