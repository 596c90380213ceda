export const prediction = {
  landing: { point: 'Predicted landing point' },
} as const;
