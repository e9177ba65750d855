import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { isTextLarge } from '@/lib/text-scale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap, type TapProps } from './Tap';

export interface ListRowProps extends Pick<
  TapProps,
  'role' | 'aria-checked' | 'disabled' | 'onPress'
> {
  title: string;
  subtitle?: string;
  /** Drawn in a round grey disc, unless large text needs the room. */
  icon?: IconName;
  /** In place of the icon, such as a PhotoTile. */
  leading?: ReactNode;
  /** By default a chevron, when the row can be pressed. */
  trailing?: ReactNode;
  danger?: boolean;
}

const ROW = 'flex-row items-center gap-3 py-2';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  danger = false,
  ...tap
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && !isTextLarge() && (
        <View
          className={`size-10 items-center justify-center rounded-full ${danger ? 'bg-danger-tint' : 'bg-surface'}`}
        >
          <Icon name={icon} size={18} tone={danger ? 'danger' : 'soft'} />
        </View>
      )}
      <View className="flex-1">
        <AppText variant="label" tone={danger ? 'danger' : 'ink'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (tap.onPress && <Icon name="chevron-right" size={18} tone="muted" />)}
    </>
  );
  return tap.onPress ? (
    <Tap className={ROW} {...tap}>
      {content}
    </Tap>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
