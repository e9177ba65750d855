import type { Transaction } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { arrivalText } from './arrival';
import { Pop } from '@/components/shared/Pop';

const LOOKS = {
  waiting: { fill: 'bg-surface', tone: 'muted', icon: 'coffee' },
  gained: { fill: 'bg-good-tint', tone: 'ink', icon: 'check-circle' },
  lost: { fill: 'bg-points-tint', tone: 'points', icon: 'rotate-ccw' },
} as const;

/** Also there while waiting, so that the code does not move under the merchant's camera. */
export function ArrivalBanner({ arrival }: { arrival: Transaction | null }): ReactNode {
  const { t } = useTranslation();
  const news = arrival && arrivalText(arrival);
  const look = arrival ? LOOKS[arrival.amount > 0 ? 'gained' : 'lost'] : LOOKS.waiting;
  useAnnouncement(news);
  return (
    <View role="status">
      <Pop key={arrival?.id} isStill={!arrival}>
        <View
          className={`min-h-12 flex-row items-center justify-center gap-2.5 rounded-md px-4 py-2 ${look.fill}`}
        >
          <Icon name={look.icon} size={18} tone={look.tone} />
          <AppText variant={news ? 'label' : 'caption'} tone={look.tone} className="shrink">
            {news ?? t('points.code.waiting')}
          </AppText>
        </View>
      </Pop>
    </View>
  );
}
