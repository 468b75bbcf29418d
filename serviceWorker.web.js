import { clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

// A new build takes over as soon as it is stored, and pages meet it when they next load.
const precache = new PrecacheController();
precache.addToCacheList(self.__WB_MANIFEST);
self.addEventListener('install', precache.install);
self.skipWaiting();
clientsClaim();

/**
 * Workbox would delete the earlier build on taking over, while a page that runs it has yet to load its PDF code.
 * So that waits for a start with no page open, and with no later build on its way into the same cache.
 */
async function deleteUnusedBuilds(event) {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  const isOnlyPage = pages.every(({ id }) => id === event.resultingClientId);
  const { installing, waiting } = self.registration;
  if (isOnlyPage && !installing && !waiting) await precache.activate(event);
}

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.waitUntil(deleteUnusedBuilds(event));
});

registerRoute(new PrecacheRoute(precache));
// An asset is named by its content, so an earlier build's copy is never stale.
registerRoute(/\/assets\//, async ({ request }) => (await caches.match(request)) ?? fetch(request));
