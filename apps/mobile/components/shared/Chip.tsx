import type { ReactNode } from 'react';
import type { IconName } from '@/lib/icon-name';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

interface ChipProps extends Omit<TapProps, 'children'> {
  label: string;
  /** Makes it a checkbox, or with `role="radio"` one of a group. Without it, it is a button. */
  selected?: boolean;
  count?: number;
  icon?: IconName;
  /** Gives up side room, to share one line with its neighbours on a small phone. */
  tight?: boolean;
}

export function Chip({
  label,
  selected,
  count,
  icon,
  tight = false,
  className = '',
  ...props
}: ChipProps): ReactNode {
  const shownIcon = selected ? 'check' : icon;
  const tone = selected ? 'inverse' : 'soft';
  return (
    <Tap
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-full border py-1.5 ${tight ? 'grow px-2' : 'px-4'} ${selected ? 'border-action bg-action' : 'border-outline-soft bg-white'} ${className}`}
      {...props}
    >
      {shownIcon && <Icon name={shownIcon} size={15} tone={tone} />}
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" tone={selected ? 'inverse' : 'muted'}>
          {count}
        </AppText>
      )}
    </Tap>
  );
}
