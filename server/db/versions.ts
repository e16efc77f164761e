/**
 * The SQL that gives a table a `version`, which rises whenever one of these columns changes,
 * whoever changes it. A later migration repeats it with a longer list.
 */
export function versionedBy(table: string, columns: string[]) {
  const of = (row: string) => `(${columns.map((column) => `${row}.${column}`).join(", ")})`;
  return `
  alter table ${table} add column if not exists version int not null default 1;
  create or replace trigger count_version before update on ${table} for each row
    when (${of("old")} is distinct from ${of("new")}) execute function count_version();`;
}
