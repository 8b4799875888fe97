import { cacheNames } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope & { __WB_MANIFEST: PrecacheEntry[] };

// A new version takes over at once but reloads nothing, so an open page goes on with the code that it started with.
// That page may yet load one of its screens, which the server no longer has. They are kept here.
const EARLIER_VERSIONS = 'earlier-versions';

async function keepRunningVersion(): Promise<void> {
  if (!self.registration.active) return;
  const [running, earlier] = await Promise.all([caches.open(cacheNames.precache), caches.open(EARLIER_VERSIONS)]);
  for (const request of await running.keys()) {
    const response = await running.match(request);
    if (response) await earlier.put(request, response);
  }
}

async function dropUnusedVersions(): Promise<void> {
  const { installing, waiting } = self.registration;
  if (!installing && !waiting && (await self.clients.matchAll()).length === 0) await caches.delete(EARLIER_VERSIONS);
}

self.addEventListener('install', event => event.waitUntil(keepRunningVersion().then(() => self.skipWaiting())));
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

precacheAndRoute(self.__WB_MANIFEST, { directoryIndex: '' });

const appPage = createHandlerBoundToURL('/index.html');
registerRoute(
  new NavigationRoute(
    async navigation => {
      await dropUnusedVersions();
      return appPage(navigation);
    },
    { denylist: [/^[^?]*\./, /^\/(health|geo|weather)\b/] },
  ),
);

// What is too large to fetch ahead, such as the photo model, is kept from its first use.
const largeFiles = new CacheFirst({
  cacheName: 'large-files',
  matchOptions: { ignoreVary: true },
  plugins: [new ExpirationPlugin({ maxEntries: 12, purgeOnQuotaError: true })],
});
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/assets/'),
  async asset =>
    (await caches.match(asset.request, { cacheName: EARLIER_VERSIONS, ignoreVary: true })) ?? largeFiles.handle(asset),
);
