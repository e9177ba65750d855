import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '@/lib/theme';
import { Tap } from './Tap';

const PADDINGS = { normal: 'p-4', tight: 'p-3', rows: 'px-4 py-1.5', none: '' } as const;

interface CardProps extends ViewProps {
  /** `rows` suits a card of ListRows, which bring their own height. */
  padding?: keyof typeof PADDINGS;
  /** Makes the whole card one button, so put no other control inside. */
  onPress?: () => void;
}

export function Card({
  padding = 'normal',
  className = '',
  style,
  onPress,
  ...props
}: CardProps): ReactNode {
  const look = {
    className: `rounded-lg bg-white ${PADDINGS[padding]} ${className}`,
    style: [SHADOWS.card, style],
  };
  return onPress ? <Tap onPress={onPress} {...look} {...props} /> : <View {...look} {...props} />;
}
