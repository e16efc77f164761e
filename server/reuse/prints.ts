import { statement, type Tx } from "../db/transaction";

/** One photo in one visit. */
export interface PhotoUse {
  visitId: string;
  mediaId: string;
  sha256: string;
  mayFlag: boolean;
  /** Sorts uses by check-in, and within a visit by when they were answered. */
  turn: string;
  /** The steps that it answers. None once the promoter has taken it back. */
  steps: string[];
}

export type Print = PhotoUse & { print: Buffer };

const CANDIDATES = 5;
const LEAST_COMMON_WORDS = 2;
/** So that a word which is on every shelf costs no more than a rare one. */
const PRINTS_A_WORD = 30;

/** A `PhotoUse` but for `mayFlag`, of the row `p`, with its visit `v` and file `m`. */
export const USE_FIELDS = `p.visit_id as "visitId", p.media_id as "mediaId", m.sha256,
  concat(iso(coalesce(v.check_in_at, cited.at)), v.id, iso(cited.at), m.id) as turn,
  coalesce(cited.steps, '{}') as steps`;
export const USE_TABLES = `
  lateral (select * from visits where id = p.visit_id offset 0) v,
  lateral (select * from media where id = p.media_id offset 0) m,
  lateral (
    select min(answered_at) as at, array_agg(template_id || step_id) as steps from answers
    where visit_id = p.visit_id and type = 'photo' and value ? p.media_id::text) cited`;

const insertPrint = statement(`
  with added as (
    insert into photo_prints (visit_id, media_id, may_flag, print) values ($1, $2, $3, $4)
    on conflict do nothing returning id)
  insert into photo_words (print_id, word) select distinct id, unnest($5::int[]) from added`);

const selectCandidates = statement<Print>(`
  select ${USE_FIELDS}, p.may_flag as "mayFlag", p.print
  from (
    select print_id from unnest((select $1::int[])) sought, lateral (
      select print_id from photo_words where word = sought order by print_id desc limit ${PRINTS_A_WORD}) found
    group by 1 having count(*) >= ${LEAST_COMMON_WORDS} order by count(*) desc, 1 limit ${CANDIDATES + 1}
  ) likely, lateral (select * from photo_prints where id = likely.print_id offset 0) p, ${USE_TABLES}`);

/** A blank picture has no words, so the same bytes are found by words made of their digest. */
const digestWords = ({ sha256 }: PhotoUse) =>
  [0, 7].map((start) => -1 - parseInt(sha256.slice(start, start + 7), 16));

export const filePrint = (tx: Tx, use: Print, words: number[]) =>
  tx.run(insertPrint, [
    use.visitId,
    use.mediaId,
    use.mayFlag,
    use.print,
    [...words, ...digestWords(use)],
  ]);

/** The other prints that share most words with this one. */
export async function findCandidates(tx: Tx, use: PhotoUse, words: number[]) {
  const found = await tx.run(selectCandidates, [[...words, ...digestWords(use)]]);
  return found.filter((other) => other.visitId !== use.visitId || other.mediaId !== use.mediaId);
}
