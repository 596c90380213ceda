export const logbook = {
  empty: { title: 'No flights yet', message: 'Tap Start on the map before you take off.' },
} as const;
