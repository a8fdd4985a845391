// Keeps the browser app on the device, so that the archive opens when the server is out of reach.
// The build puts FILES and VERSION in front of this.
/* global FILES, VERSION */
const PATIENCE_MS = 2000;

self.addEventListener("install", (event) => {
  const kept = caches.open(VERSION).then((cache) => cache.addAll(FILES));
  event.waitUntil(kept.then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => {
  const older = caches.keys().then((names) => names.filter((name) => name !== VERSION));
  const cleared = older.then((names) => Promise.all(names.map((name) => caches.delete(name))));
  event.waitUntil(cleared.then(() => self.clients.claim()));
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin) return;
  if (pathname === "/" || pathname.startsWith("/app/")) {
    event.respondWith(newestPage(request));
  } else if (FILES.includes(pathname)) {
    event.respondWith(
      caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(request)),
    );
  }
});

async function newestPage(request) {
  const page = await Promise.race([
    fetch(request).catch(() => null),
    new Promise((giveUp) => setTimeout(giveUp, PATIENCE_MS, null)),
  ]);
  return page?.ok ? page : ((await caches.match("/", { ignoreVary: true })) ?? fetch(request));
}
