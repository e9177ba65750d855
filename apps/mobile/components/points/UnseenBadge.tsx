import type { Unseen } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useUnseen } from './use-unseen';

const MOST_SHOWN = 9;

/** A count at the upper right of a tab's icon. */
export function UnseenBadge({ kind }: { kind: keyof Unseen }): ReactNode {
  const { t } = useTranslation();
  const count = useUnseen(kind).length;
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('points.unseen.badge', { count })}
      className="absolute left-1/2 top-1.5 ml-0.5 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-white bg-danger px-1"
    >
      <AppText variant="tinyStrong" tone="inverse" maxFontSizeMultiplier={1}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}
