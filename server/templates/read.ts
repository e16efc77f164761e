import { id } from "@shelftrail/domain/api/fields";
import { getTemplate, listTemplates } from "@shelftrail/domain/api/templates";
import { sql } from "kysely";
import { z } from "zod";
import { cursorText, readCursor, toPage } from "../db/paging";
import { handle } from "../http/handler";
import { currentTemplates, findTemplate } from "./records";

const NAME = sql`tv.name collate "und-x-icu"`;

export const list = handle(listTemplates, async ({ tx, query }) => {
  const after = readCursor(query, z.tuple([cursorText, id]));
  let found = currentTemplates(tx);
  if (after) found = found.where(sql<boolean>`(${NAME}, t.id) > (${sql.join(after)})`);
  const rows = await found
    .orderBy(NAME)
    .orderBy("t.id")
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, (row) => [row.name, row.id]);
});

export const show = handle(getTemplate, ({ tx, params }) => findTemplate(tx, params.id));
