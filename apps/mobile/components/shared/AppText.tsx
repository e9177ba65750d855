import type { ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { TEXT_SIZES, TONES, type Tone } from '@/lib/theme';

interface Variant {
  className: string;
  size: keyof typeof TEXT_SIZES;
  /** As on iOS and Android, text that is large already grows less than the rest. */
  mostScale?: number;
}

const VARIANTS = {
  display: { className: 'font-heading text-2xl', size: '2xl', mostScale: 1.3 },
  title: { className: 'font-heading text-xl', size: 'xl', mostScale: 1.6 },
  heading: { className: 'font-heading text-lg', size: 'lg' },
  body: { className: 'font-regular text-base', size: 'base' },
  strong: { className: 'font-strong text-base', size: 'base' },
  label: { className: 'font-strong text-md', size: 'md' },
  caption: { className: 'font-regular text-sm', size: 'sm' },
  captionStrong: { className: 'font-strong text-sm', size: 'sm' },
  tiny: { className: 'font-regular text-xs', size: 'xs' },
  tinyStrong: { className: 'font-strong text-xs', size: 'xs' },
} satisfies Record<string, Variant>;

/** What `maxFontSizeMultiplier` does on a phone, which react-native-web leaves out. */
function cappedInBrowser(size: Variant['size'], mostScale?: number | null): TextStyle | null {
  if (Platform.OS !== 'web' || !mostScale) return null;
  const [fontSize, lineHeight] = TEXT_SIZES[size].map(
    (pixels) => `min(${pixels / 16}rem, ${pixels * mostScale}px)`,
  );
  return { fontSize, lineHeight } as unknown as TextStyle;
}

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
  maxFontSizeMultiplier,
  ...props
}: AppTextProps): ReactNode {
  const look: Variant = VARIANTS[variant];
  const mostScale = maxFontSizeMultiplier ?? look.mostScale;
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      className={`${look.className} ${className}`}
      maxFontSizeMultiplier={mostScale}
      style={[{ color: TONES[tone] }, cappedInBrowser(look.size, mostScale), style]}
      {...props}
    />
  );
}
