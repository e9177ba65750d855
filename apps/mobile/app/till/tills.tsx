import type { NewTill, Till } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { AddTillSheet } from '@/components/tills/AddTillSheet';
import { PairingCode } from '@/components/tills/PairingCode';
import { RemoveTillSheet } from '@/components/tills/RemoveTillSheet';
import { tillsRead } from '@/lib/api/tills';
import { momentText } from '@/lib/dates';
import { useRead } from '@/lib/read';
import { useServerNow } from '@/stores/server-clock';
import { useUser } from '@/stores/session';

export function TillsPage(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const venueId = useUser().venueId ?? '';
  const list = useRead(tillsRead(venueId));
  const [isAdding, setAdding] = useState(false);
  const [pairing, setPairing] = useState<NewTill | null>(null);
  const [removing, setRemoving] = useState<Till | null>(null);

  if (pairing) {
    return <PairingCode venueId={venueId} till={pairing} onClose={() => setPairing(null)} />;
  }
  return (
    <Page
      title={t('points.tills.title')}
      backTo="/my-venue"
      footer={<Button icon="plus" label={t('points.tills.add')} onPress={() => setAdding(true)} />}
    >
      <ReadBoundary
        read={list}
        isEmpty={({ tills }) => tills.length === 0}
        empty={
          <BlankState
            icon="tablet"
            title={t('points.tills.none')}
            message={t('points.tills.intro')}
          />
        }
      >
        {({ tills }) => (
          <>
            <AppText tone="soft">{t('points.tills.intro')}</AppText>
            <Card padding="rows">
              {tills.map((till) => (
                <ListRow
                  key={till.id}
                  icon="tablet"
                  title={till.name}
                  subtitle={
                    till.lastUsedAt === null
                      ? t('points.tills.unpaired')
                      : t('points.tills.lastUsed', { when: momentText(till.lastUsedAt, now) })
                  }
                  trailing={
                    <IconButton
                      variant="plain"
                      icon="trash-2"
                      label={t('points.tills.removeNamed', { name: till.name })}
                      onPress={() => setRemoving(till)}
                    />
                  }
                />
              ))}
            </Card>
          </>
        )}
      </ReadBoundary>
      {isAdding && (
        <AddTillSheet venueId={venueId} onAdded={setPairing} onClose={() => setAdding(false)} />
      )}
      {removing && (
        <RemoveTillSheet venueId={venueId} till={removing} onClose={() => setRemoving(null)} />
      )}
    </Page>
  );
}
