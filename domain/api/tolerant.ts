import { z } from "zod";
import { visitStatus, type VisitStatus } from "./visits";

type Schema = z.core.$ZodType;

/** A list loses the items that cannot be read. Of a list of names, only the known ones stay. */
function loosenList(item: Schema) {
  const reader = item instanceof z.ZodEnum ? item : loosen(item);
  return z
    .array(z.unknown())
    .catch(() => [])
    .transform((items) => items.flatMap((each) => reader.safeParse(each).data ?? []));
}

/** What a visit's times say, for a status that this app does not know. */
function withKnownStatus(visit: Record<string, unknown>) {
  if (isKnown(visitStatus, visit.status)) return visit;
  let status: VisitStatus = visit.checkInAt ? "checked_in" : "pending";
  if (visit.skippedAt) status = "skipped";
  if (visit.checkOutAt) status = "done";
  return { ...visit, status };
}

function loosenObject(shape: Record<string, Schema>) {
  const fields = Object.entries(shape).map(([name, field]) => [name, loosen(field)]);
  const object = z.looseObject(Object.fromEntries(fields));
  return shape.status === visitStatus ? object.transform(withKnownStatus) : object;
}

function loosen(schema: Schema): z.ZodType {
  if (schema instanceof z.ZodObject) return loosenObject(schema.shape);
  if (schema instanceof z.ZodArray) return loosenList(schema.element);
  if (schema instanceof z.ZodOptional) return loosen(schema.unwrap()).optional().catch(undefined);
  if (schema instanceof z.ZodNullable) return loosen(schema.unwrap()).nullable().catch(null);
  if (schema instanceof z.ZodBoolean) return schema.catch(false);
  if (schema instanceof z.ZodEnum) return z.string().optional();
  return z.safeParse(schema, null).success ? z.catch(schema, null) : (schema as z.ZodType);
}

/**
 * The schema as a phone reads it, from a newer server or from what an older app stored. Unknown
 * fields stay. A list, tick or nullable field that is missing or strange is empty, false or null.
 * A single name, such as a step's type, may be unknown or missing: ask `isKnown` before showing it.
 */
export const tolerant = <S extends z.ZodType>(schema: S) =>
  loosen(schema) as z.ZodType<z.output<S>>;

export const isKnown = ({ options }: { options: readonly unknown[] }, name: unknown) =>
  options.includes(name);
