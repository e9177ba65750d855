import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PopProps } from './Pop';

export function Pop({ isStill = false, children }: PopProps): ReactNode {
  return <View className={isStill ? '' : 'motion-safe:animate-pop'}>{children}</View>;
}
