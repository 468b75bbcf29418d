let request;

/**
 * Asks the browser, once a visit, not to evict the site's storage. Nothing waits for the answer, which Firefox leaves to
 * the user. A plain-http address cannot ask.
 */
export function askToPersist() {
  request ??= navigator.storage?.persist().catch(() => false);
}
