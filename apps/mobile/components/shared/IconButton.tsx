import type { ReactNode } from 'react';
import type { IconName } from '@/lib/icon-name';
import { SHADOWS } from '@/lib/theme';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

const FILLS = { grey: 'bg-surface', plain: 'bg-transparent', floating: 'bg-white' } as const;

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  /** Its name for screen readers. */
  label: string;
  /** `floating` is for use over a map or a photo. */
  variant?: keyof typeof FILLS;
}

export function IconButton({
  icon,
  label,
  variant = 'grey',
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Tap
      aria-label={label}
      className={`size-11 items-center justify-center rounded-full ${FILLS[variant]} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      style={variant === 'floating' && SHADOWS.float}
      {...props}
    >
      <Icon name={icon} />
    </Tap>
  );
}
