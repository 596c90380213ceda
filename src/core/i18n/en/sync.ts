export const sync = {
  states: { local: 'Local', uploading: 'Uploading', synced: 'Synced', failed: 'Failed' },
  failure: '{reason} It is safe on this phone.',
  retry: 'Retry',
} as const;
