import { request as httpRequest } from "node:http";
import { afterEach, expect } from "@jest/globals";
import { Problem } from "@shelftrail/domain/problem";
import axios, { AxiosError } from "axios";

const JSON_TYPE = { "content-type": "application/json" };

/** Canned replies that the real server could not give. The app would swallow an error thrown for one. */
const misfits = [];
afterEach(() => expect([...new Set(misfits.splice(0))]).toEqual([]));

function checkReply({ method, path, response }, data) {
  for (const issue of response?.safeParse(data).error?.issues ?? [])
    misfits.push(`${method} ${path}: ${issue.path.join(".")}: ${issue.message}`);
}

function paramsIn(endpoint, path) {
  const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(path);
  return match && { ...match.groups };
}

/** Jest's React Native has no network, so requests to a URL go through Node's own. */
async function forward(config) {
  const { body, headers } = await encoded(config);
  return new Promise((resolve, reject) => {
    const options = { method: config.method, headers, signal: config.signal, agent: false };
    httpRequest(axios.getUri(config), options, async (reply) => {
      try {
        const bytes = Buffer.concat(await reply.toArray());
        const data =
          config.responseType === "arraybuffer" ? Uint8Array.from(bytes).buffer : bytes.toString();
        resolve({ status: reply.statusCode, headers: reply.headers, data, config });
      } catch (error) {
        reject(error);
      }
    })
      .on("error", reject)
      .end(body);
  });
}

async function encoded({ data, headers }) {
  if (!(data instanceof FormData)) return { body: data, headers: headers.toJSON() };
  const chunks = [];
  for (const [name, value] of data.entries()) {
    const isText = typeof value === "string";
    const head = `--part\r\nContent-Disposition: form-data; name="${name}"${isText ? "" : '; filename="file"'}\r\n\r\n`;
    chunks.push(head, isText ? value : new Uint8Array(await value.arrayBuffer()), "\r\n");
  }
  return {
    body: Buffer.concat([...chunks, "--part--\r\n"].map((chunk) => Buffer.from(chunk))),
    headers: { ...headers.toJSON(), "Content-Type": "multipart/form-data; boundary=part" },
  };
}

/**
 * Answers the app's requests. An answer is `[endpoint, reply]`, where the reply may be a function
 * of `{ params, query, body }` that can throw a `Problem`, or any other error for a lost connection.
 * A reply must fit the endpoint's `response`; for a newer server's, give an endpoint without one.
 * What has no answer goes to the app's `apiUrl` if it has one, and else gets a bare 404.
 */
export function fakeServer(answers, isOnline) {
  const known = new Map(answers);
  const requests = [];

  async function adapter(config) {
    if (!isOnline()) throw new AxiosError("Network Error");
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const sent = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      body,
      headers: config.headers,
      timeoutMs: config.timeout,
    };
    requests.push(sent);

    const fitting = [...known.keys()].filter(
      (each) => each.method === sent.method && paramsIn(each, sent.path),
    );
    const endpoint = fitting.find(({ path }) => path === sent.path) ?? fitting[0];
    if (!endpoint)
      return config.baseURL ? forward(config) : { status: 404, headers: {}, data: "", config };
    try {
      const reply = known.get(endpoint);
      const data =
        typeof reply === "function"
          ? await reply({ ...sent, params: paramsIn(endpoint, sent.path) })
          : reply;
      if (endpoint.download)
        return { status: 200, headers: { "content-type": endpoint.download }, data, config };
      checkReply(endpoint, data);
      return { status: 200, headers: JSON_TYPE, data: JSON.stringify(data), config };
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      return {
        status: error.status,
        headers: JSON_TYPE,
        data: error.toBody(config.headers["Accept-Language"]),
        config,
      };
    }
  }

  return {
    adapter,
    answer: (endpoint, reply) => void known.set(endpoint, reply),
    /** The requests made to an endpoint so far, each with `params`, `query` and `body`. */
    sentTo: (endpoint) =>
      requests
        .map((sent) => ({ ...sent, params: paramsIn(endpoint, sent.path) }))
        .filter(({ method, params }) => method === endpoint.method && params),
  };
}
