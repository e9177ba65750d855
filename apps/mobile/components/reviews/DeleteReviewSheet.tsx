import type { Review } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { deleteReview, REVIEW_PATHS } from '@/lib/api/reviews';
import { useWrite } from '@/lib/write';
import { showToast } from '@/stores/toast';

interface DeleteReviewSheetProps {
  review: Review;
  onClose: () => void;
}

export function DeleteReviewSheet({ review, onClose }: DeleteReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite({
    send: deleteReview,
    refreshes: REVIEW_PATHS,
    refusalTexts: { not_found: t('community.reviews.deleted') },
    onSuccess: () => {
      onClose();
      showToast({ message: t('community.reviews.deleted') });
    },
  });

  return (
    <ConfirmSheet
      danger
      title={t('community.reviews.deleteTitle')}
      message={t('community.reviews.deleteMessage')}
      confirmLabel={t('community.reviews.deleteConfirm')}
      write={write}
      onConfirm={() => write.run(review.id)}
      onClose={onClose}
    />
  );
}
