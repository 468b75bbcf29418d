/** Why a write was refused, by the storage error's code. */
export const WRITE_FAULTS = {
  changed:
    'This record has been saved again since you last saw it, so nothing was changed. Check it as it is now, above.',
  'read-failed': 'The saved list could not be read, so nothing was written over it. Try again.',
  'too-large': 'The saved list has reached its 2 MB limit. Delete some saved calculations, then try again.',
  'write-failed':
    'The device’s storage refused the change, and may be full. Free some space, then try again.',
};

export const SAVED_FAULTS = {
  damaged: {
    headline: 'Some saved data could not be read',
    detail: 'It has been left untouched, and will be copied to a backup before the next change.',
  },
  'unreadable-records': {
    headline: 'Some saved data could not be read',
    detail: 'Those records stay in storage untouched. The others are not affected.',
  },
  'read-failed': {
    headline: 'Saved calculations could not be read',
    detail: 'Nothing has been changed. Open Saved to try again.',
  },
};

const SETTINGS_UNREAD = {
  headline: 'Settings could not be read',
  detail: 'Check the units and decimals before you calculate.',
};

export const SETTINGS_FAULTS = {
  damaged: SETTINGS_UNREAD,
  'read-failed': SETTINGS_UNREAD,
  'write-failed': { headline: 'Settings were not stored', detail: 'They hold until you close the app.' },
};

const DRAFTS_UNREAD = {
  headline: 'Your last unsaved entries could not be read',
  detail: 'Saved calculations are not affected.',
};

export const WORK_NOT_KEPT = {
  storage: {
    headline: 'This work is not being stored',
    detail: 'The device’s storage refused it. It holds until you close the app.',
  },
  'no-slot': { detail: 'Save this to keep it: Home’s calculator holds other unsaved work.' },
};

export const DRAFT_FAULTS = {
  damaged: DRAFTS_UNREAD,
  'read-failed': DRAFTS_UNREAD,
  'write-failed': WORK_NOT_KEPT.storage,
};
