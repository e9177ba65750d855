import type { OwnReview, OwnReviewPage } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteReviewSheet } from '@/components/reviews/DeleteReviewSheet';
import { FindVenueButton } from '@/components/shared/FindVenueButton';
import { OwnReviewButtons } from '@/components/reviews/OwnReviewButtons';
import { ReviewEntry } from '@/components/reviews/ReviewEntry';
import { ReviewSheet } from '@/components/reviews/ReviewSheet';
import { BlankState } from '@/components/shared/BlankState';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { ownReviewsRead } from '@/lib/api/reviews';
import { usePagedRead } from '@/lib/read';
import { openScreen } from '@/stores/navigation';

function reviewsOf(page: OwnReviewPage): OwnReview[] {
  return page.reviews;
}

export function OwnReviewsPage(): ReactNode {
  const { t } = useTranslation();
  const reviews = usePagedRead(ownReviewsRead);
  const [sheet, setSheet] = useState<{ to: 'edit' | 'delete'; review: OwnReview } | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Page title={t('account.myReviews')} backTo="/account" scroll={false}>
      <PagedList
        read={reviews}
        itemsOf={reviewsOf}
        renderItem={(review) => (
          <ReviewEntry
            review={review}
            venue={{
              name: review.venueName,
              onPress: review.paused ? undefined : () => openScreen(`/venue/${review.venueId}`),
            }}
          >
            {review.paused && (
              <Notice
                className="w-full"
                icon="pause-circle"
                message={t('community.reviews.pausedMine')}
              />
            )}
            <OwnReviewButtons
              onEdit={review.paused ? undefined : () => setSheet({ to: 'edit', review })}
              onDelete={() => setSheet({ to: 'delete', review })}
            />
          </ReviewEntry>
        )}
        empty={
          <BlankState
            icon="star"
            title={t('community.reviews.noneMine')}
            message={t('community.reviews.noneMineHint')}
          >
            <FindVenueButton />
          </BlankState>
        }
      />
      {sheet?.to === 'edit' && (
        <ReviewSheet venueId={sheet.review.venueId} review={sheet.review} onClose={close} />
      )}
      {sheet?.to === 'delete' && <DeleteReviewSheet review={sheet.review} onClose={close} />}
    </Page>
  );
}
