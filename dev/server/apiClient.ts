import {
  pathOf,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from "@shelftrail/domain/api/endpoint";

interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else the bytes. */
  body: unknown;
}

export function formWithFile(
  bytes: Uint8Array,
  fields: Record<string, string> = {},
  name = "file",
) {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.append(key, value);
  form.append("file", new Blob([bytes]), name);
  return form;
}

/** Calls a running server over HTTP, like an outside client. */
export function apiClient(baseUrl: string, token: () => string | undefined = () => undefined) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const bearer = token();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const gaveJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: gaveJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function succeed(endpoint: Endpoint, { params, query = {}, body }: Parts) {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(
      Object.fromEntries(given.map(([key, value]) => [key, String(value)])),
    );
    const path = pathOf(endpoint, params) + (given.length ? `?${search}` : "");
    const reply = await send(endpoint.method, path, body);
    if (reply.status >= 400)
      throw new Error(`${endpoint.method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  return {
    /** Any request; it resolves whatever the status. */
    send,
    /** The endpoint's result; it rejects on a refusal. */
    call: <E extends Endpoint>(endpoint: E, request?: RequestOf<E>) =>
      succeed(endpoint, request ?? {}) as Promise<ResponseOf<E>>,
    upload: <E extends Endpoint>(endpoint: E, bytes: Uint8Array, fields?: Record<string, string>) =>
      succeed(endpoint, { body: formWithFile(bytes, fields) }) as Promise<ResponseOf<E>>,
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
