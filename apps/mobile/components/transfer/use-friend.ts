import { CODE_LENGTHS, codeKind, normalizeCode, spaceCode } from '@breakfast/contract';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/lib/api/api-error';
import { customerRead } from '@/lib/api/points';
import { failureText } from '@/lib/i18n/failure-text';
import { useFreshRead } from '@/lib/read';
import { useUser } from '@/stores/session';

export interface Friend {
  /** Set once the server has said whose code it is. */
  name: string | null;
  isLoading: boolean;
  /** Why points cannot go there. */
  problem: string | null;
  /** A code that is still too short is no mistake yet. */
  isIncomplete: boolean;
  /** Asks again after a lookup that got no answer. */
  retry: () => void;
}

/** Looks up the owner of a code as it is typed. */
export function useFriend(typed: string): Friend {
  const { t } = useTranslation();
  const code = normalizeCode(typed);
  const isOwn = code === useUser().publicCode;
  const isWellFormed = codeKind(code) === 'person';
  const { data, error, isFetching, refetch } = useFreshRead(customerRead(code), {
    enabled: isWellFormed && !isOwn,
  });

  function problem(): string | null {
    if (isOwn) return t('refusals.self_transfer');
    if (!isWellFormed) return t('points.transfer.notACode', { length: CODE_LENGTHS.person });
    return error && failureText(error);
  }

  const found = problem();
  return {
    name: data && !found ? (data.displayName ?? spaceCode(code)) : null,
    isLoading: isFetching && !data,
    problem: found,
    isIncomplete: code.length < CODE_LENGTHS.person,
    retry: () => {
      if (error && !isRefusal(error, 'unknown_code')) void refetch();
    },
  };
}
