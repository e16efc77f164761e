import { SESSION_MODE_HEADER } from "@shelftrail/domain/api/accounts";
import { APP_VERSION_HEADER, pathOf, type Endpoint } from "@shelftrail/domain/api/endpoint";
import type { Language } from "@shelftrail/domain/language";
import { problemBody } from "@shelftrail/domain/problem";
import { create, isAxiosError, isCancel } from "axios";
import type { AxiosAdapter, AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";
import { APP_VERSION } from "../../constants/env";
import { NoAnswer, Refusal } from "./errors";

const TIMEOUT_MS = 30_000;
const SLOW_TIMEOUT_MS = 300_000;

interface TransportOptions {
  /** Empty in a browser that the API's own server serves. */
  apiUrl: string;
  language(): Language;
  /** The browser keeps the refresh token, in an HttpOnly cookie. */
  cookies?: boolean;
  adapter?: AxiosAdapter;
  onSilence?(): void;
}

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

function judge(endpoint: Endpoint, { status, data, headers }: AxiosResponse) {
  const type = String(headers["content-type"]);
  if (status >= 300) {
    const isBytes = type.includes("json") && data?.byteLength > 0;
    const problem = problemBody.safeParse(
      isBytes ? JSON.parse(new TextDecoder().decode(data)) : data,
    );
    if (status >= 500) throw new NoAnswer("server", status, problem.data?.message);
    throw problem.success ? new Refusal(status, problem.data) : new NoAnswer("foreign", status);
  }
  if (type.includes("text/html") || (endpoint.response && typeof data !== "object")) {
    throw new NoAnswer("foreign", status);
  }
}

/** Sends one request, with no session. It gives our server's reply, or throws `Refusal` or `NoAnswer`. */
export function createTransport(options: TransportOptions) {
  const { apiUrl, language, cookies = false, adapter, onSilence } = options;
  const common = { baseURL: apiUrl, withCredentials: cookies, validateStatus: null, adapter };
  let client: AxiosInstance | undefined;
  const http = () => (client ??= create(common));
  const target = (endpoint: Endpoint, { params, query }: RequestParts) => ({
    url: pathOf(endpoint, params as Record<string, unknown> | undefined),
    params: query,
  });

  /** The last reply of each polled endpoint. Its tag is a digest, so it fits whoever asks next. */
  const polled = new Map<Endpoint, AxiosResponse>();

  async function send(endpoint: Endpoint, parts: RequestParts, config: AxiosRequestConfig = {}) {
    const last = polled.get(endpoint);
    let reply: AxiosResponse;
    try {
      reply = await http().request({
        ...target(endpoint, parts),
        method: endpoint.method,
        data: endpoint.method === "GET" ? undefined : (parts.body ?? {}),
        signal: parts.signal,
        timeout: parts.timeoutMs ?? (endpoint.slow ? SLOW_TIMEOUT_MS : TIMEOUT_MS),
        ...config,
        headers: {
          "Accept-Language": language(),
          [APP_VERSION_HEADER]: APP_VERSION,
          ...(cookies && { [SESSION_MODE_HEADER]: "cookie" }),
          ...(last && { "If-None-Match": last.headers.etag }),
          ...config.headers,
        },
      });
    } catch (error) {
      if (isCancel(error)) throw new NoAnswer("cancelled");
      onSilence?.();
      const timedOut = isAxiosError(error) && error.code === "ECONNABORTED";
      throw new NoAnswer(timedOut ? "timeout" : "network");
    }
    if (last && reply.status === 304) return last;
    judge(endpoint, reply);
    if (endpoint.polled && reply.headers.etag) polled.set(endpoint, reply);
    return reply;
  }

  return {
    send,
    language,
    urlOf: (endpoint: Endpoint, parts: RequestParts) => http().getUri(target(endpoint, parts)),
  };
}

export type Transport = ReturnType<typeof createTransport>;
