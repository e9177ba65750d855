import type { FieldProblems, RefusalCode } from '@breakfast/contract';
import { t } from 'i18next';
import { ApiError } from '@/lib/api/api-error';

export type RefusalTexts = Partial<Record<RefusalCode, string>>;

function waitText(seconds: number): string {
  if (seconds < 60) return t('common.wait.seconds', { count: seconds });
  if (seconds < 2 * 3600) return t('common.wait.minutes', { count: Math.ceil(seconds / 60) });
  return t('common.wait.hours', { count: Math.ceil(seconds / 3600) });
}

/** Why a read or write failed, in the user's language. */
export function failureText(error: unknown, ownTexts: RefusalTexts = {}): string {
  if (!(error instanceof ApiError)) return t('common.unexpected');
  if (error.code === 'slow_down' && error.waitSeconds) return waitText(error.waitSeconds);
  if (error.code) return ownTexts[error.code] ?? t(`refusals.${error.code}`);
  if (error.kind === 'no_connection') return t('common.offline');
  return t(error.kind === 'no_answer' ? 'common.noAnswer' : 'common.unexpected');
}

export function problemTexts(problems: FieldProblems): Record<string, string> {
  return Object.fromEntries(
    Object.entries(problems).map(([name, { key, values }]) => [
      name,
      t(`problems.${key}`, { replace: values }),
    ]),
  );
}
