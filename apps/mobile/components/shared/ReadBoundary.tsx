import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/lib/connectivity';
import { failureText } from '@/lib/i18n/failure-text';
import { isFinal } from '@/lib/read-cache';
import { BlankState } from './BlankState';
import { Button } from './Button';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

type ReadState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch: () => unknown;
};

/** An earlier answer outlasts a lost connection, but not a refusal such as `not_found`. */
export function usableData<Data>({ data, error }: ReadState<Data>): Data | undefined {
  return isFinal(error) ? undefined : data;
}

/** What stands in for a read that has nothing to show: offline, failed or loading. */
export function ReadFallback({ read }: { read: ReadState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <BlankState icon="wifi-off" title={t('common.offline')} message={t('common.offlineHint')} />
    );
  }
  if (!read.error) return <Spinner />;
  return (
    <BlankState
      icon="alert-circle"
      title={t('common.loadFailed')}
      message={failureText(read.error)}
    >
      {!isFinal(read.error) && (
        <Button
          variant="tonal"
          label={t('common.retry')}
          loading={read.isFetching}
          onPress={() => read.refetch()}
        />
      )}
    </BlankState>
  );
}

/** Says that an earlier answer is shown. In airplane mode the page's own banner does. */
export function StaleNotice({ read }: { read: ReadState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline() || !read.error || usableData(read) === undefined) return null;
  return (
    <Notice
      kind="warning"
      icon="cloud-off"
      message={t('common.unreachable')}
      action={{ label: t('common.retry'), onPress: () => read.refetch() }}
    />
  );
}

interface ReadBoundaryProps<Data> {
  read: ReadState<Data>;
  children: (data: Data) => ReactNode;
  /** Shown in place of the children when `isEmpty` holds. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
}

export function ReadBoundary<Data>({
  read,
  children,
  empty,
  isEmpty,
}: ReadBoundaryProps<Data>): ReactNode {
  const data = usableData(read);
  if (data === undefined) return <ReadFallback read={read} />;
  return (
    <>
      <StaleNotice read={read} />
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}
