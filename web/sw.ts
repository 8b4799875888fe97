import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope & { __WB_MANIFEST: PrecacheEntry[] };

// A new version waits while a page is open, so that page keeps its edit and can still load its own screens.
// It takes over at the next start, or here, when the only open page is reloaded.
const appPage = () => createHandlerBoundToURL('/index.html');
registerRoute(
  new NavigationRoute(
    async navigation => {
      const { waiting } = self.registration;
      if (!waiting || (await self.clients.matchAll({ type: 'window' })).length > 1) return appPage()(navigation);
      waiting.postMessage('take-over');
      return new Response('', { headers: { Refresh: '0', 'Content-Type': 'text/html' } });
    },
    { denylist: [/^[^?]*\.(?!html)\w+(\?|$)/, /^\/(health|geo|weather)\b/] },
  ),
);
self.addEventListener('message', ({ data }) => data === 'take-over' && void self.skipWaiting());
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

precacheAndRoute(self.__WB_MANIFEST);

// What is too large to fetch ahead, such as the photo model, is kept from its first use.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/assets/'),
  new CacheFirst({
    cacheName: 'large-files',
    matchOptions: { ignoreVary: true },
    plugins: [new ExpirationPlugin({ maxEntries: 12, purgeOnQuotaError: true })],
  }),
);
