import { z } from "zod";
import { LIMITS } from "../limits";
import { explain } from "../validation";

const UNSTORABLE = /\0|[\uD800-\uDFFF]/gu;

/** Drops NUL and lone surrogates, which PostgreSQL cannot store. */
export const storableText = (value: string) => value.replace(UNSTORABLE, "");

/** Trimmed text that may be empty. Every text field is built from this one. */
export const text = (maxLength: number) => z.string().overwrite(storableText).trim().max(maxLength);
export const filledText = (maxLength: number) => text(maxLength).min(1);

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

const UTC_WITH_MILLISECONDS = /\.\d{3}Z$/;
const inOurEra = (value: string) => value >= "1900" && value < "3000";
const outOfEra = explain({ en: "Check the year.", pt: "Confira o ano." });

/** A day that a reply works out from another, so it may fall outside the years that calls accept. */
export const computedDay = z.iso.date();
/** `YYYY-MM-DD`, in the company's time zone. */
export const day = computedDay.refine(inOurEra, outOfEra);
/** `HH:MM`. */
export const timeOfDay = z.iso.time({ precision: -1 });
/** An instant as a caller sends it, in any offset; it is read as UTC with milliseconds. */
export const sentInstant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(inOurEra, { ...outOfEra, abort: true })
  .overwrite((value) =>
    UTC_WITH_MILLISECONDS.test(value) ? value : new Date(value).toISOString(),
  );
/** An instant as the server gives it: ISO 8601 in UTC. */
export const instant = z.string().meta({ format: "date-time" });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Money is whole cents of the company's currency. */
export const cents = z.int().min(0).max(999_999_999);

export const email = text(254).toLowerCase().check(z.email());

/** A number in a query string. */
export const queryNumber = () => z.coerce.number<number>();
/** `true` or `false` in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  limit: queryNumber().int().min(1).max(LIMITS.pageSize).default(100),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
