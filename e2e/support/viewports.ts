export const VIEWPORTS = {
  large: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
} as const;

export type ViewportName = keyof typeof VIEWPORTS;
