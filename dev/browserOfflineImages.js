const CACHE_NAME = "offline-images";

const getRequestUrl = (key) => `/${key}`;
const createObjectUrl = async (response) => URL.createObjectURL(await response.blob());

/** Browser stand-in for services/offlineImages.js, backed by Cache Storage. */
export const browserOfflineImages = {
  async listUris() {
    const cache = await caches.open(CACHE_NAME);
    const urisByKey = {};
    for (const request of await cache.keys()) {
      const key = new URL(request.url).pathname.slice(1);
      urisByKey[key] = await createObjectUrl(await cache.match(request));
    }
    return urisByKey;
  },

  async save(key, bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getRequestUrl(key), new Response(bytes));
    return createObjectUrl(new Response(bytes));
  },

  async remove(key) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getRequestUrl(key));
  }
};
