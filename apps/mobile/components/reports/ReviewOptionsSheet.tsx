import type { Review } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { blocksRead, setBlocked } from '@/lib/api/reports';
import { useWrite } from '@/lib/write';
import { showToast } from '@/stores/toast';
import { ReportSheet } from './ReportSheet';

interface ReviewOptionsSheetProps {
  review: Review;
  onClose: () => void;
}

/** What one can do about someone else's review. */
export function ReviewOptionsSheet({ review, onClose }: ReviewOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setReporting] = useState(false);
  const name = review.authorName;
  const block = useWrite({
    send: () => setBlocked(review.id, true),
    refreshes: ['/venues', blocksRead.path],
    refusalTexts: { not_found: t('reports.gone') },
    onSuccess: () => {
      onClose();
      showToast({ message: t('reports.blocked', { name }) });
    },
  });

  return (
    <Sheet title={t('reports.reviewBy', { name })} isBusy={block.isPending} onClose={onClose}>
      <Button
        variant="tonal"
        icon="flag"
        label={t('reports.titles.review')}
        onPress={() => setReporting(true)}
      />
      <SubmitButton
        write={block}
        variant="tonal"
        icon="slash"
        label={t('reports.block', { name })}
        onPress={() => block.run()}
      />
      <AppText variant="caption" tone="muted">
        {t('reports.blockHint')}
      </AppText>
      {isReporting && <ReportSheet kind="review" id={review.id} onClose={onClose} />}
    </Sheet>
  );
}
