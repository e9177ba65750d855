import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/lib/api/api-error';
import { undoAward } from '@/lib/api/points';
import { leavesDoubt } from '@/lib/outcome';
import { useWrite, type Write } from '@/lib/write';
import { tillPaths } from '@/stores/point-writes';
import { checkUndone, noteUndone } from '@/stores/undone-awards';

/** Takes back the award with a transaction's id. The server does that once, so it needs no key. */
export function useUndo(venueId: string, onUndone?: () => void): Write<string> {
  const { t } = useTranslation();

  async function send(id: string): Promise<void> {
    try {
      await undoAward(id);
      noteUndone(id);
    } catch (error) {
      // An award that is undone already is refused like one whose time is up.
      const mayBeUndone = leavesDoubt(error, false) || isRefusal(error, 'undo_closed');
      if (!mayBeUndone || !(await checkUndone(venueId, id))) throw error;
    }
  }

  return useWrite({
    send,
    refreshes: tillPaths(venueId),
    refusalTexts: { not_enough_points: t('points.activity.spent') },
    onSuccess: onUndone,
  });
}
