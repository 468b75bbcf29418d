// A lock alone loses writes: each tab has its own copy of localStorage, which can still be stale when the lock arrives.
// So a writer counts a revision up and announces it in the name of a second lock, which every tab sees at once.
import pLimit from 'p-limit';

const LONGEST_LAG_MS = 5000;
const POLL_MS = 5;

const delay = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** `inTurn(operation)` runs it alone, once this tab has every write to `key` that ended with `announceWrite()`. */
export function turnsAcrossTabs(key) {
  const { locks } = navigator;
  // A plain-http address has no locks.
  if (!locks) return { inTurn: pLimit(1), announceWrite: async () => {} };

  const revisionKey = `${key}/revision`;
  const announcement = `${revisionKey}/`;
  const revisionHere = () => Number(localStorage.getItem(revisionKey)) || 0;

  async function catchUp() {
    const { held } = await locks.query();
    const announced = held
      .filter(({ name }) => name.startsWith(announcement))
      .map(({ name }) => Number(name.slice(announcement.length)));
    // The revision never comes if the site's data was cleared meanwhile.
    const deadline = Date.now() + LONGEST_LAG_MS;
    while (revisionHere() < Math.max(...announced) && Date.now() < deadline) await delay(POLL_MS);
  }

  async function announceWrite() {
    const revision = revisionHere() + 1;
    // Changes reach other tabs in order, so one that has this revision has the value too.
    localStorage.setItem(revisionKey, revision);
    await new Promise((onHeld, onRefused) => {
      const hold = () => {
        onHeld();
        return delay(LONGEST_LAG_MS);
      };
      locks.request(announcement + revision, { mode: 'shared' }, hold).catch(onRefused);
    });
  }

  return { inTurn: (operation) => locks.request(key, () => catchUp().then(operation)), announceWrite };
}
