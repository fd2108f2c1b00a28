import type { ComponentType } from 'react';

/** One of Lucide's icons. */
export type Icon = ComponentType<{
  color: string;
  size: number;
  strokeWidth?: number;
}>;
