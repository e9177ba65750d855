import { useTranslation } from 'react-i18next';
import { undoAward } from '@/lib/api/points';
import { useWrite, type Write } from '@/lib/write';
import { tillPaths } from '@/stores/point-writes';

/** Takes back the award with a transaction's id. The server does that once, so it needs no key. */
export function useUndo(venueId: string, onUndone: () => void): Write<string> {
  const { t } = useTranslation();
  return useWrite({
    send: undoAward,
    refreshes: tillPaths(venueId),
    refusalTexts: { not_enough_points: t('points.activity.spent') },
    onSuccess: onUndone,
  });
}
