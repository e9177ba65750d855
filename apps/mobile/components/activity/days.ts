import type { Activity, ActivityRow } from '@breakfast/contract';
import { isSameDay } from 'date-fns/isSameDay';

export interface DayEdges {
  isFirst: boolean;
  isLast: boolean;
}

/** For each row's id, whether it opens or closes its day in the list. */
export function dayEdges(pages: Activity[]): Map<string, DayEdges> {
  const rows = pages.flatMap((page) => page.transactions);
  const isApart = (row: ActivityRow, neighbour?: ActivityRow): boolean =>
    !neighbour || !isSameDay(row.createdAt, neighbour.createdAt);
  return new Map(
    rows.map((row, index) => [
      row.id,
      { isFirst: isApart(row, rows[index - 1]), isLast: isApart(row, rows[index + 1]) },
    ]),
  );
}
