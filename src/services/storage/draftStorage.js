import { isDraft } from '../records/schema';
import { storedDocument } from './storedDocument';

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
