import type pg from "pg";
import type { Statement } from "../../db/transaction";

export const ask = async <Row>(pool: pg.Pool, { name, text }: Statement<Row>, values: unknown[]) =>
  (await pool.query({ name, text, values })).rows as Row[];
