import { LENGTHS, type ClaimCandidate } from '@breakfast/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { businessesRead } from '@/lib/api/registration';
import { useIsOnline } from '@/lib/connectivity';
import { useRead } from '@/lib/read';
import { useDebounced } from '@/lib/use-debounced';
import { CandidateList, type Origin } from './CandidateList';

const MOST_CANDIDATES = 8;

interface BarSearchResultsProps {
  typed: string;
  origin: Origin | null;
  onClaim: (candidate: ClaimCandidate) => void;
}

export function BarSearchResults({ typed, origin, onClaim }: BarSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = useDebounced(typed.trim());
  const enabled = name.length >= 2 && name.length <= LENGTHS.name.max;
  const { data, error } = useRead(businessesRead(name, origin?.point ?? null), {
    enabled,
    keepPrevious: true,
  });
  const candidates = useMemo(() => data?.businesses.slice(0, MOST_CANDIDATES), [data]);

  if (!enabled || (!candidates && !error && isOnline)) return null;
  const note = !candidates ? 'failed' : candidates.length > 0 ? 'credit' : 'none';
  return (
    <>
      {candidates && candidates.length > 0 && (
        <CandidateList candidates={candidates} origin={origin} onClaim={onClaim} />
      )}
      <AppText role="status" variant="caption" tone="muted">
        {t(`registration.find.${note}`)}
      </AppText>
    </>
  );
}
