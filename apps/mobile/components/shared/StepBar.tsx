import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Decoration: the step's heading says where one is. */
export function StepBar({ reached, total }: { reached: number; total: number }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1.5 px-4 pb-3">
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < reached ? 'bg-action' : 'bg-divider'}`}
        />
      ))}
    </View>
  );
}
