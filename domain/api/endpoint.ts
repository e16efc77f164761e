import type { z } from "zod";

/** Who may call: anyone, any signed-in user, promoters, supervisors and admins, or admins. */
export type Access = "public" | "member" | "promoter" | "office" | "admin";

/** One API call. The server, its OpenAPI document and the app's client are all built from these. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** With `:name` for each field of `params`. */
  path: string;
  summary: string;
  access: Access;
  /** A promoter deactivated in the last days, or moved to the office, may still hand in work by it. */
  afterDeactivation?: boolean;
  /** It can write thousands of routes, so a client should wait minutes rather than seconds. */
  slow?: boolean;
  /** Phones ask again and again, so its reply has an ETag, and an unchanged one is not sent twice. */
  polled?: boolean;
  /**
   * How an office write outlasts a lost reply and a second editor; see `writes.ts`. A `repeatable`
   * one rests on nothing that the user saw, and a second call adds nothing to the first.
   */
  write?: "create" | "change" | "delete" | "repeatable";
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The call is multipart: these text fields, then a part named `file`. */
  upload?: z.ZodType;
  /** The reply is a file of this media type. A browser may authorise it with its cookie. */
  download?: string;
  response?: z.ZodType;
  /** By default 200, or 204 when there is nothing to return. */
  status?: number;
}

/** The app names its version in this header of every call. */
export const APP_VERSION_HEADER = "x-app-version";

export const defineEndpoint = <const E extends Endpoint>(endpoint: E) => endpoint;

type Part = "params" | "query" | "body";

type Sent<E, P extends Part> =
  E extends Record<P, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? { [K in P]?: z.input<Schema> }
      : { [K in P]: z.input<Schema> }
    : unknown;

/** What a caller passes. */
export type RequestOf<E> = Sent<E, "params"> & Sent<E, "query"> & Sent<E, "body">;

/** One part of a request once it is validated. */
export type Parsed<E, P extends Part | "upload"> =
  E extends Record<P, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type ResponseOf<E> = E extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : void;

export const successStatus = (endpoint: Endpoint) =>
  endpoint.status ?? (endpoint.response || endpoint.download ? 200 : 204);

export const pathOf = (endpoint: Endpoint, params: Record<string, unknown> = {}) =>
  endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
