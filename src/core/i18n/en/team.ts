export const team = {
  empty: { title: 'No team yet', message: 'Pilot and crew see each other here.' },
} as const;
