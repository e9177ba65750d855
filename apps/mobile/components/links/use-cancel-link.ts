import { useTranslation } from 'react-i18next';
import { cancelLink, openLinksRead } from '@/lib/api/point-links';
import { useWrite, type Write } from '@/lib/write';

export function useCancelLink(onCancelled: () => void): Write<string> {
  const { t } = useTranslation();
  return useWrite({
    send: cancelLink,
    refreshes: [openLinksRead.path],
    refusalTexts: { code_used: t('points.links.taken') },
    onSuccess: onCancelled,
  });
}
