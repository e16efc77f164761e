import { htmlReply } from "../support/nodePhone";
import { asFromNewerServer } from "./newerServer";

const FAULT_RATE = 0.25;

/** A network that mistreats one request in four, and counts what it did in `tally`. */
export function badNetwork(chance, tally, isCalm) {
  const echoes = [];
  const silence = () => Promise.reject(new Error("No reply"));
  const faults = {
    "dropped requests": silence,
    "lost replies": (request, pass) => pass(request).then(silence),
    "5xx replies": () => htmlReply(chance.pick([500, 502, 503])),
    "5xx after storing": (request, pass) => pass(request).then(() => htmlReply(504)),
    "HTML replies": () => htmlReply(200),
    "proxy refusals": () => htmlReply(chance.pick([403, 408, 413, 429])),
    "replies with unknown values": (request, pass) => pass(request).then(asFromNewerServer),
    "requests sent twice at once": async (request, pass) =>
      (await Promise.all([pass(request), pass(request)]))[0],
    "requests replayed later"(request, pass) {
      if (request.url === "/sync") echoes.push(request);
      return pass(request);
    },
  };

  return async (request, overHttp) => {
    // Sending writes a multipart boundary into the headers, so each copy needs its own.
    const pass = (sent) => overHttp({ ...sent, headers: sent.headers.concat() });
    if (!isCalm() && chance.happens(FAULT_RATE)) {
      const name = chance.pick(Object.keys(faults));
      tally(name);
      return faults[name](request, pass);
    }
    const reply = await pass(request);
    if (reply.status === 401) tally("expired tokens");
    for (const echo of echoes.splice(0)) await pass(echo);
    return reply;
  };
}
