/**
 * Each screen is an entry in the browser's history, so that Back goes back one screen. They share the address that the
 * app was loaded from, and a load starts at Home, since no other screen means anything without the one beneath it.
 */
export const linking = {
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath: () => ({ routes: [{ name: 'Home' }] }),
};
