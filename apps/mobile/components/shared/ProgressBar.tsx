import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  /** Its name for screen readers. */
  label: string;
  onDark?: boolean;
}

export function ProgressBar({ share, label, onDark = false }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full ${onDark ? 'bg-white/25' : 'bg-divider'}`}
    >
      <View
        className={`h-full rounded-full ${onDark ? 'bg-points-bright' : 'bg-points-fill'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
