import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { isTextLarge } from '@/lib/text-scale';
import { TONES } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

const VARIANTS = {
  primary: { fill: 'bg-action', tone: 'inverse' },
  tonal: { fill: 'bg-action-tint', tone: 'action' },
  danger: { fill: 'bg-danger', tone: 'inverse' },
  plain: { fill: 'bg-transparent', tone: 'action' },
} as const;

const DISABLED = { fill: 'bg-divider', tone: 'muted' } as const;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 px high in place of 52, for use inside a card or a row. */
  compact?: boolean;
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  className = '',
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const { fill, tone } = props.disabled ? DISABLED : VARIANTS[variant];
  return (
    // A loading button stays enabled, so that it keeps the keyboard focus.
    <Tap
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-md ${fill} ${compact ? 'px-3 py-2' : 'px-4 py-[15px]'} ${className}`}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={TONES[tone]} />}
      {!loading && icon && !isTextLarge() && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant={compact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tap>
  );
}
