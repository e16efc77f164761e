// The service worker that lets the web app reopen with no signal. It keeps the app's own files and
// never an answer of the API. The build puts `RELEASE` and `FIRST_LOAD` in front of this text.
/* global RELEASE, FIRST_LOAD */

const SLOW_MS = 4000;
const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;
const home = self.registration.scope;

self.addEventListener("install", (event) => {
  event.waitUntil(caches.open(RELEASE).then((cache) => cache.addAll([home, ...FIRST_LOAD])));
  self.skipWaiting();
});

self.addEventListener("activate", (event) => {
  const dropOthers = (names) =>
    Promise.all(names.map((name) => name === RELEASE || caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOthers)
      .then(() => self.clients.claim()),
  );
});

async function keptOrFetched(request) {
  const kept = await caches.match(request, { ignoreVary: true });
  if (kept) return kept;
  const reply = await fetch(request);
  if (reply.status === 200) void (await caches.open(RELEASE)).put(request, reply.clone());
  return reply;
}

async function fetchedOrKept(request, keptAs) {
  const kept = await caches.match(keptAs, { ignoreVary: true });
  if (!kept) return fetch(request);
  return Promise.race([
    fetch(request).then(
      (reply) => (reply.status < 500 ? reply : kept),
      () => kept,
    ),
    new Promise((resolve) => setTimeout(resolve, SLOW_MS, kept)),
  ]);
}

self.addEventListener("fetch", (event) => {
  const { request } = event;
  if (request.method !== "GET" || !request.url.startsWith(home)) return;
  if (request.mode === "navigate") event.respondWith(fetchedOrKept(request, home));
  else if (NAMED_BY_CONTENT.test(request.url)) event.respondWith(keptOrFetched(request));
  else event.respondWith(fetchedOrKept(request, request));
});
