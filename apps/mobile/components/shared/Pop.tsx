import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

export interface PopProps {
  isStill?: boolean;
  children: ReactNode;
}

const SPRING = ZoomIn.springify().withInitialValues({ transform: [{ scale: 0.88 }] });

/** Springs into place when mounted, unless the person has asked for less motion. */
export function Pop({ isStill = false, children }: PopProps): ReactNode {
  return <Animated.View entering={isStill ? undefined : SPRING}>{children}</Animated.View>;
}
