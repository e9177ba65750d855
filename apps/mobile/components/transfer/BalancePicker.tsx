import type { Balance } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { SectionHeading } from '@/components/shared/SectionHeading';

interface BalancePickerProps {
  balances: Balance[];
  chosenId: string | undefined;
  onChange: (venueId: string) => void;
}

export function BalancePicker({ balances, chosenId, onChange }: BalancePickerProps): ReactNode {
  const { t } = useTranslation();
  const label = t('points.transfer.from');
  // New points reorder the wallet, but no row moves under the thumb.
  const [order] = useState(() => balances.map(({ venueId }) => venueId));
  const place = ({ venueId }: Balance): number =>
    order.includes(venueId) ? order.indexOf(venueId) : order.length;
  const rows = [...balances].sort((one, other) => place(one) - place(other));
  return (
    <>
      <SectionHeading icon="credit-card" title={label} />
      <Card padding="rows" role="radiogroup" aria-label={label}>
        {rows.map(({ venueId, venueName, points }) => {
          const isChosen = venueId === chosenId;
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
      {!chosenId && <Notice kind="warning" message={t('points.transfer.chooseVenue')} />}
    </>
  );
}
