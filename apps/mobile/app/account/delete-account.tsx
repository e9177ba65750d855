import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountSheet } from '@/components/delete-account/DeleteAccountSheet';
import { ForfeitSummary } from '@/components/delete-account/ForfeitSummary';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { ReadBoundary, usableData } from '@/components/shared/ReadBoundary';
import { forfeitRead } from '@/lib/api/account-deletion';
import { useRead } from '@/lib/read';

export function DeleteAccountPage(): ReactNode {
  const { t } = useTranslation();
  const read = useRead(forfeitRead);
  const forfeit = usableData(read);
  const [isConfirming, setConfirming] = useState(false);

  return (
    <Page
      title={t('account.deleteAccount')}
      backTo="/account"
      footer={
        forfeit && (
          <Button
            variant="danger"
            label={t('account.deletion.start')}
            onPress={() => {
              // Points may have come in since the page opened.
              void read.refetch();
              setConfirming(true);
            }}
          />
        )
      }
    >
      <ReadBoundary read={read}>{(data) => <ForfeitSummary forfeit={data} />}</ReadBoundary>
      {forfeit && isConfirming && (
        <DeleteAccountSheet forfeit={forfeit} onClose={() => setConfirming(false)} />
      )}
    </Page>
  );
}
