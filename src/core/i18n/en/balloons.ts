export const balloons = {} as const;
