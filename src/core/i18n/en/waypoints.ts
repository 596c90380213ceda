export const waypoints = {} as const;
