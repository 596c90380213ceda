import type { ComponentType } from 'react';

export interface IconProps {
  readonly color?: string;
  readonly size?: number;
  readonly strokeWidth?: number;
}

/** A Lucide icon, or one of ours with the same props. */
export type IconComponent = ComponentType<IconProps>;
