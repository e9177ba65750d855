import type { Balance } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { SectionHeading } from '@/components/shared/SectionHeading';

interface BalancePickerProps {
  balances: Balance[];
  chosen: Balance;
  onChange: (venueId: string) => void;
}

export function BalancePicker({ balances, chosen, onChange }: BalancePickerProps): ReactNode {
  const { t } = useTranslation();
  const label = t('points.transfer.from');
  return (
    <>
      <SectionHeading icon="credit-card" title={label} />
      <Card padding="rows" role="radiogroup" aria-label={label}>
        {balances.map(({ venueId, venueName, points }) => {
          const isChosen = venueId === chosen.venueId;
          return (
            <ListRow
              key={venueId}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(venueId)}
              leading={<PhotoTile name={venueName} size={44} />}
              title={venueName}
              subtitle={t('common.points', { count: points })}
              trailing={
                <View
                  className={`size-6 items-center justify-center rounded-full ${isChosen ? 'bg-action' : 'border border-outline'}`}
                >
                  {isChosen && <Icon name="check" size={15} tone="inverse" />}
                </View>
              }
            />
          );
        })}
      </Card>
    </>
  );
}
