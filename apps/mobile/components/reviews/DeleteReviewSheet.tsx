import type { Review } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { isRefusal } from '@/lib/api/api-error';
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
    // Gone is gone, whether by a lost try or from another device.
    send: (id: string) =>
      deleteReview(id).catch((error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
      }),
    refreshes: REVIEW_PATHS,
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
