import { spaceCode } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { Spinner } from '@/components/shared/Spinner';
import { failureText } from '@/lib/i18n/failure-text';
import { isFinal } from '@/lib/read-cache';

interface LookupSheetProps {
  code: string;
  /** From `useFreshRead`: an earlier scan's answer may show a used code as open. */
  read: { error: Error | null; isFetching: boolean; refetch: () => unknown };
  onClose: () => void;
  /** Takes the place of the lookup once the server has answered it. */
  found?: { title: string; body: ReactNode; footer?: ReactNode };
  /** This code's unconfirmed write, which stays in reach while the lookup fails. */
  unconfirmed?: ReactNode;
}

function Lookup({ read }: Pick<LookupSheetProps, 'read'>): ReactNode {
  const { t } = useTranslation();
  if (!read.error) return <Spinner />;
  const reason = failureText(read.error, { not_owner: t('points.scan.otherVenue') });
  if (isFinal(read.error)) return <Notice kind="error" message={reason} />;
  return (
    <BlankState icon="cloud-off" title={t('points.scan.unchecked')} message={reason}>
      <Button
        label={t('points.scan.checkAgain')}
        loading={read.isFetching}
        onPress={() => read.refetch()}
      />
    </BlankState>
  );
}

/** The sheet of a scanned code, which opens at once and stays the same sheet when the answer comes. */
export function LookupSheet({
  code,
  read,
  found,
  unconfirmed,
  onClose,
}: LookupSheetProps): ReactNode {
  const { t } = useTranslation();
  const next = <Button variant="tonal" label={t('points.scan.next')} onPress={onClose} />;
  return (
    <Sheet
      title={found?.title ?? spaceCode(code)}
      onClose={onClose}
      footer={found?.footer || unconfirmed || ((found || read.error) && next)}
    >
      {found?.body ?? <Lookup read={read} />}
    </Sheet>
  );
}
