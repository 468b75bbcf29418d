import pLimit from 'p-limit';

/** A phone runs one copy of the app, so there is no other tab to wait for or to tell. */
export const turnsAcrossTabs = () => ({ inTurn: pLimit(1), announceWrite: async () => {} });
