import { z } from "zod";
import { visitStatus, type VisitStatus } from "./visits";

type Schema = z.core.$ZodType;

const UNREADABLE = Symbol("unreadable");
type Reader = (value: unknown) => unknown;

const orElse = (read: unknown, blank: unknown) => (read === UNREADABLE ? blank : read);

/** A list loses the items that cannot be read. Of a list of names, only the known ones stay. */
function listReader(item: Schema): Reader {
  const read = item instanceof z.ZodEnum ? exactReader(item) : readerOf(item);
  return (items) =>
    Array.isArray(items) ? items.map(read).filter((each) => orElse(each, null) != null) : [];
}

/** What a visit's times say, for a status that this app does not know. */
function withKnownStatus(visit: Record<string, unknown>) {
  if (isKnown(visitStatus, visit.status)) return visit;
  let status: VisitStatus = visit.checkInAt ? "checked_in" : "pending";
  if (visit.skippedAt) status = "skipped";
  if (visit.checkOutAt) status = "done";
  return { ...visit, status };
}

function objectReader(shape: Record<string, Schema>): Reader {
  const fields = Object.keys(shape).map((name) => ({ name, read: readerOf(shape[name]) }));
  return (given) => {
    if (!given || typeof given !== "object" || Array.isArray(given)) return UNREADABLE;
    const object: Record<string, unknown> = { ...given };
    for (const { name, read } of fields) {
      const value = read(object[name]);
      if (value === UNREADABLE) return UNREADABLE;
      if (value !== object[name]) object[name] = value;
    }
    return shape.status === visitStatus ? withKnownStatus(object) : object;
  };
}

function exactReader(schema: Schema): Reader {
  return (value) => {
    const { success, data } = z.safeParse(schema, value);
    if (success) return data;
    return z.safeParse(schema, null).success ? null : UNREADABLE;
  };
}

function readerOf(schema: Schema): Reader {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  switch (def.type) {
    case "object":
      return objectReader(def.shape);
    case "array":
      return listReader(def.element);
    case "optional":
    case "nullable": {
      const read = readerOf(def.innerType);
      const blank = def.type === "optional" ? undefined : null;
      return (value) => (value === blank ? blank : orElse(read(value), blank));
    }
    case "boolean":
      return (value) => value === true;
    case "enum":
      return (name) => (name === undefined || typeof name === "string" ? name : UNREADABLE);
    default:
      return exactReader(schema);
  }
}

/**
 * The schema as a phone reads it, from a newer server or from what an older app stored. Unknown
 * fields stay. A list, tick or nullable field that is missing or strange is empty, false or null.
 * A single name, such as a step's type, may be unknown or missing: ask `isKnown` before showing it.
 * It walks the schema, since building a looser copy would hold up the app's start.
 */
export function tolerant<S extends z.ZodType>(schema: S) {
  const read = readerOf(schema);
  return z.transform((input, { issues }) => {
    const value = read(input);
    if (value === UNREADABLE) issues.push({ code: "custom", message: "Unreadable", input });
    return value as z.output<S>;
  });
}

export const isKnown = ({ options }: { options: readonly unknown[] }, name: unknown) =>
  options.includes(name);
