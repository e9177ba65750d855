import type { ReactNode } from 'react';
import Svg, { Polygon } from 'react-native-svg';
import { COLORS } from '@/lib/theme';

/** Feather's star is an outline only. */
export function Star({ filled, size }: { filled: boolean; size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points="12 2 15.09 8.26 22 9.27 17 14.14 18.18 21.02 12 17.77 5.82 21.02 7 14.14 2 9.27 8.91 8.26"
        fill={filled ? COLORS.honey[80] : 'none'}
        stroke={filled ? COLORS.honey[50] : COLORS.oat[50]}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
