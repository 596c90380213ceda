export const settings = {
  empty: { title: 'Settings', message: 'Units and display options appear here.' },
} as const;
