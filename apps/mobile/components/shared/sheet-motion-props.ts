import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export const RISE = 80;
export const RISE_MS = 160;
export const DRAG_TO_CLOSE = 80;

export interface SheetMotionProps {
  style: ViewStyle;
  handle: ReactNode;
  onDragAway: () => void;
  /** Gets the handle back, ready to be dragged. */
  children: (handle: ReactNode) => ReactNode;
}
