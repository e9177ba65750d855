import { spaceCode } from '@breakfast/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { ReadFallback } from '@/components/shared/ReadBoundary';
import { Sheet } from '@/components/shared/Sheet';
import { isRefusal } from '@/lib/api/api-error';
import { failureText } from '@/lib/i18n/failure-text';

/** The answer since this scan. One from an earlier scan may show a used code as open. */
export function freshData<Data>({
  data,
  error,
  isFetchedAfterMount,
}: UseQueryResult<Data>): Data | undefined {
  return isFetchedAfterMount && !isRefusal(error) ? data : undefined;
}

interface LookupSheetProps {
  code: string;
  read: UseQueryResult<unknown>;
  onClose: () => void;
  /** Takes the place of the lookup once the server has answered it. */
  found?: { title: string; body: ReactNode; footer?: ReactNode };
}

/** The sheet of a scanned code, which opens at once and stays the same sheet when the answer comes. */
export function LookupSheet({ code, read, found, onClose }: LookupSheetProps): ReactNode {
  const { t } = useTranslation();
  const isRefused = isRefusal(read.error) && !read.isFetching;
  const next = <Button variant="tonal" label={t('points.scan.next')} onPress={onClose} />;
  const lookup = isRefused ? (
    <Notice
      kind="error"
      message={failureText(read.error, { not_owner: t('points.scan.otherVenue') })}
    />
  ) : (
    <ReadFallback read={read} />
  );
  return (
    <Sheet
      title={found?.title ?? spaceCode(code)}
      onClose={onClose}
      footer={found?.footer ?? ((found || isRefused) && next)}
    >
      {found?.body ?? lookup}
    </Sheet>
  );
}
