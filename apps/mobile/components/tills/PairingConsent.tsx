import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenInApp } from '@/components/links/OpenInApp';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { pairTill } from '@/lib/api/tills';
import { isFinal } from '@/lib/read-cache';
import { useWrite } from '@/lib/write';
import { useKeptWrites } from '@/stores/kept-writes';
import { restart } from '@/stores/navigation';
import { startTill, useSession } from '@/stores/session';

const TERMS = [
  { name: 'can', icon: 'maximize' },
  { name: 'cannot', icon: 'lock' },
  { name: 'until', icon: 'clock' },
] as const;

interface PairingConsentProps {
  code: string;
  onOtherCode: () => void;
}

/** Says what pairing does to this device, and does it only on a tap. */
export function PairingConsent({ code, onOtherCode }: PairingConsentProps): ReactNode {
  const { t } = useTranslation();
  const { user, till } = useSession();
  const isInDoubt = useKeptWrites(({ writes }) => writes.length > 0);
  const pair = useWrite({
    // A refused code leaves the present sign-in as it is.
    send: async () => startTill(await pairTill({ pairingCode: code })),
    refusalTexts: {
      unknown_code: t('points.pair.unknown'),
      code_used: t('points.pair.used'),
      code_expired: t('points.pair.expired'),
    },
    onSuccess: restart,
  });

  return (
    <Page
      title={t('points.pair.title')}
      footer={
        isFinal(pair.error) ? (
          <>
            <Notice kind="error" message={pair.failure ?? ''} />
            <Button variant="tonal" label={t('points.pair.other')} onPress={onOtherCode} />
          </>
        ) : (
          <SubmitButton
            write={pair}
            label={t(user ? 'points.pair.signOutAndPair' : 'points.pair.confirm')}
            onPress={() => pair.run()}
          />
        )
      }
    >
      {user && (
        <Notice
          kind="warning"
          message={t('points.pair.signsOut', { name: user.displayName ?? user.publicCode })}
        />
      )}
      {till && !pair.isPending && <Notice kind="warning" message={t('points.pair.replaces')} />}
      {isInDoubt && <Notice kind="warning" message={t('points.unconfirmed.signOut')} />}
      <Card padding="rows">
        {TERMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`points.pair.${name}`)}
            subtitle={t(`points.pair.${name}Hint`)}
          />
        ))}
      </Card>
      <OpenInApp href={`/pair?code=${code}`} />
    </Page>
  );
}
