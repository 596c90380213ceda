export const recording = {
  backgroundNotice: {
    title: 'Crownline is using your position',
    body: 'Your track, warnings and team keep running with the screen locked.',
  },
} as const;
