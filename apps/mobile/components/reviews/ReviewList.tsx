import type { Review, ReviewPage, Venue } from '@breakfast/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewOptionsSheet } from '@/components/reports/ReviewOptionsSheet';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { usableData } from '@/components/shared/ReadBoundary';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { isRefusal } from '@/lib/api/api-error';
import { venueReviewsRead } from '@/lib/api/reviews';
import { venueRead } from '@/lib/api/venues';
import { useIsOnline } from '@/lib/connectivity';
import { usePagedRead, useRead } from '@/lib/read';
import type { Href } from '@/lib/screens';
import { askToSignUp } from '@/stores/navigation';
import { useOptionalUser } from '@/stores/session';
import { DeleteReviewSheet } from './DeleteReviewSheet';
import { OwnReviewButtons } from './OwnReviewButtons';
import { RatingSummary } from './RatingSummary';
import { ReplySheet } from './ReplySheet';
import { ReviewEntry } from './ReviewEntry';
import { ReviewSheet } from './ReviewSheet';

type OpenSheet = { to: 'write' } | { to: 'delete' | 'reply' | 'flag'; review: Review };

function othersOf(page: ReviewPage): Review[] {
  return page.reviews.filter((review) => !review.mine);
}

function emptyHint(
  venue: Venue | undefined,
  isOwner: boolean,
): 'noneHint' | 'noneOwnerHint' | 'noneListingHint' {
  if (isOwner) return 'noneOwnerHint';
  return venue?.registered === false ? 'noneListingHint' : 'noneHint';
}

/** The page of a venue's reviews. A customer writes one there, and the owner replies. */
export function ReviewList({ venueId, backTo }: { venueId: string; backTo: Href }): ReactNode {
  const { t } = useTranslation();
  const user = useOptionalUser();
  const isOwner = user?.venueId === venueId;
  const isOffline = !useIsOnline();
  const venue = usableData(useRead(venueRead(venueId)));
  const reviews = usePagedRead(venueReviewsRead(venueId));
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const open = (next: OpenSheet): void => (user ? setSheet(next) : askToSignUp());
  const close = (): void => setSheet(null);
  const own = usableData(reviews)?.[0]?.myReview ?? null;
  const canWrite = !isOwner && !own && venue?.registered && !reviews.isLoading;

  function entry(review: Review): ReactElement {
    return (
      <ReviewEntry
        review={review}
        onFlag={review.mine ? undefined : () => open({ to: 'flag', review })}
      >
        {review.mine ? (
          <OwnReviewButtons
            onEdit={() => setSheet({ to: 'write' })}
            onDelete={() => setSheet({ to: 'delete', review })}
          />
        ) : (
          isOwner && (
            <Button
              compact
              variant="tonal"
              icon="corner-up-left"
              label={t(review.reply === null ? 'community.reply.write' : 'community.reply.edit')}
              onPress={() => setSheet({ to: 'reply', review })}
            />
          )
        )}
      </ReviewEntry>
    );
  }

  if (isRefusal(reviews.error, 'not_found')) {
    return (
      <Page title={t('community.reviews.title')} backTo="/discover">
        <BlankState
          icon="pause-circle"
          title={t('community.reviews.paused')}
          message={t('community.reviews.pausedHint')}
        />
      </Page>
    );
  }

  return (
    <Page
      title={t('community.reviews.title')}
      backTo={backTo}
      scroll={false}
      footer={
        canWrite && (
          <SubmitButton
            write={{ isOffline, isPending: false, failure: null }}
            icon="edit-2"
            label={t('community.reviews.write')}
            onPress={() => open({ to: 'write' })}
          />
        )
      }
    >
      <PagedList
        read={reviews}
        itemsOf={othersOf}
        renderItem={entry}
        header={
          <>
            {venue && <RatingSummary venue={venue} />}
            {own && entry(own)}
          </>
        }
        empty={
          !own && (
            <BlankState
              icon="star"
              title={t('community.reviews.none')}
              message={t(`community.reviews.${emptyHint(venue, isOwner)}`)}
            />
          )
        }
      />
      {sheet?.to === 'write' && <ReviewSheet venueId={venueId} review={own} onClose={close} />}
      {sheet?.to === 'delete' && <DeleteReviewSheet review={sheet.review} onClose={close} />}
      {sheet?.to === 'flag' && <ReviewOptionsSheet review={sheet.review} onClose={close} />}
      {sheet?.to === 'reply' && (
        <ReplySheet venueId={venueId} review={sheet.review} onClose={close} />
      )}
    </Page>
  );
}
