import { isDraft } from '../records/schema';
import { isSameJson, storedDocument } from './storedDocument';

const drafts = storedDocument('drafts', {
  empty: {},
  salvage(json) {
    const stored = Object.entries(json ?? {});
    const readable = stored.filter(([, draft]) => isDraft(draft));
    return {
      content: Object.fromEntries(readable),
      isWhole: Boolean(json) && readable.length === stored.length,
    };
  },
});

export const readDrafts = drafts.read;

export const writeDraft = (name, draft) => drafts.update((stored) => ({ ...stored, [name]: draft }));

/** Puts the `earlier` draft back, unless another tab has kept one of its own since. */
export const withdrawDraft = (name, withdrawn, earlier) =>
  drafts.update((stored) => (isSameJson(stored[name], withdrawn) ? { ...stored, [name]: earlier } : stored));
