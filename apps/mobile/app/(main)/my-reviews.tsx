import type { OwnReview, OwnReviewPage } from '@breakfast/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteReviewSheet } from '@/components/community/DeleteReviewSheet';
import { FindVenueButton } from '@/components/community/FindVenueButton';
import { OwnReviewButtons } from '@/components/community/OwnReviewButtons';
import { ReviewEntry } from '@/components/community/ReviewEntry';
import { ReviewSheet } from '@/components/community/ReviewSheet';
import { BlankState } from '@/components/shared/BlankState';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { ownReviewsRead } from '@/lib/api/reviews';
import { usePagedRead } from '@/lib/read';

function reviewsOf(page: OwnReviewPage): OwnReview[] {
  return page.reviews;
}

export default function OwnReviewsPage(): ReactNode {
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
              onPress: () => router.push(`/venue/${review.venueId}`),
            }}
          >
            <OwnReviewButtons
              onEdit={() => setSheet({ to: 'edit', review })}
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
