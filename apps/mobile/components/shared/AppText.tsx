import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TONES, type Tone } from '@/lib/theme';

const VARIANTS = {
  display: 'font-heading text-2xl',
  title: 'font-heading text-xl',
  heading: 'font-heading text-lg',
  body: 'font-regular text-base',
  strong: 'font-strong text-base',
  label: 'font-strong text-md',
  caption: 'font-regular text-sm',
  captionStrong: 'font-strong text-sm',
  tiny: 'font-regular text-xs',
  tinyStrong: 'font-strong text-xs',
} as const;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading for screen readers. Level 1 is the page's title. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  level,
  className = '',
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: TONES[tone] }, style]}
      {...props}
    />
  );
}
