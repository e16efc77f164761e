import type { Endpoint, RequestOf, ResponseOf } from "@shelftrail/domain/api/endpoint";
import type { AxiosAdapter, AxiosProgressEvent, AxiosRequestConfig } from "axios";
import type { SessionService } from "../session/sessionService";
import { NoAnswer } from "./errors";
import type { RequestParts, Transport } from "./transport";

/** A file may take any time on a slow link, so long as it keeps moving. */
const STALL_MS = 120_000;

export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

interface DownloadedFile {
  bytes: ArrayBuffer;
  name: string;
  mime: string;
}

export type Download = (adapter?: AxiosAdapter) => Promise<DownloadedFile>;

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Fails unless this user is the one signed in. */
  asUser?: string;
}

interface TransferOptions extends Omit<CallOptions, "timeoutMs"> {
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  /** Carries a download in place of the usual HTTP, which holds the whole file in memory. */
  adapter?: AxiosAdapter;
}

/** The request may be left out when none of its parts is required. */
type RequestArgument<E, Options> =
  object extends RequestOf<E>
    ? [request?: RequestOf<E> & Options]
    : [request: RequestOf<E> & Options];

interface Dependencies {
  transport: Transport;
  session: SessionService;
  /** What this platform's `FormData` takes for a file. */
  formPart(file: LocalFile): Promise<Blob>;
}

const fileNameIn = (disposition: string) =>
  /filename="?([^";]+)/i.exec(disposition)?.[1] ?? "shelftrail";

export function createApiClient({ transport, session, formPart }: Dependencies) {
  function send(
    endpoint: Endpoint,
    parts: RequestParts & CallOptions,
    config?: AxiosRequestConfig,
  ) {
    if (endpoint.access === "public") return transport.send(endpoint, parts, config);
    return session.authorised(
      (headers) =>
        transport.send(endpoint, parts, { ...config, headers: { ...config?.headers, ...headers } }),
      parts.asUser,
    );
  }

  async function transfer(
    endpoint: Endpoint,
    { signal, onProgress, ...parts }: RequestParts & TransferOptions,
    config: AxiosRequestConfig,
  ) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let watchdog = setTimeout(abort, STALL_MS);
    let settled = false;
    function moved({ progress }: AxiosProgressEvent) {
      if (settled) return;
      clearTimeout(watchdog);
      watchdog = setTimeout(abort, STALL_MS);
      if (progress !== undefined) onProgress?.(Math.min(progress, 1));
    }
    if (signal?.aborted) abort();
    signal?.addEventListener("abort", abort);
    try {
      return await send(
        endpoint,
        { ...parts, signal: controller.signal, timeoutMs: 0 },
        { ...config, [endpoint.upload ? "onUploadProgress" : "onDownloadProgress"]: moved },
      );
    } catch (error) {
      throw controller.signal.aborted && !signal?.aborted ? new NoAnswer("timeout") : error;
    } finally {
      settled = true;
      clearTimeout(watchdog);
      signal?.removeEventListener("abort", abort);
    }
  }

  return {
    async call<E extends Endpoint>(
      endpoint: E,
      ...[request]: RequestArgument<E, CallOptions>
    ): Promise<ResponseOf<E>> {
      const { data } = await send(endpoint, request ?? {});
      return endpoint.response && data;
    },

    async upload<E extends Endpoint>(
      endpoint: E,
      file: LocalFile,
      fields: Record<string, string | undefined> = {},
      ...[request]: RequestArgument<E, TransferOptions>
    ): Promise<ResponseOf<E>> {
      const asUser = request?.asUser ?? session.current()?.user.id;
      const data = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        if (value !== undefined) data.append(name, value);
      }
      data.append("file", await formPart(file), file.name);
      const headers = { "Content-Type": "multipart/form-data" };
      return (await transfer(endpoint, { ...request, asUser }, { data, headers })).data;
    },

    async download<E extends Endpoint>(
      endpoint: E,
      ...[request]: RequestArgument<E, TransferOptions>
    ): Promise<DownloadedFile> {
      const reply = await transfer(endpoint, request ?? {}, {
        responseType: "arraybuffer",
        adapter: request?.adapter,
      });
      return {
        bytes: reply.data,
        name: fileNameIn(String(reply.headers["content-disposition"])),
        mime: String(reply.headers["content-type"]).split(";")[0],
      };
    },

    urlOf: <E extends Endpoint>(endpoint: E, ...[request]: RequestArgument<E, object>) =>
      transport.urlOf(endpoint, request ?? {}),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
