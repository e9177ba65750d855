import { LENGTHS, type Review } from '@breakfast/contract';
import { reviewInputSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shared/FormSheet';
import { TextField } from '@/components/shared/TextField';
import { editOwnReview, editReview, postReview, REVIEW_PATHS } from '@/lib/api/reviews';
import { useForm } from '@/lib/form';
import { showToast } from '@/stores/toast';
import { StarChoice } from './Stars';

interface ReviewSheetProps {
  venueId: string;
  /** May arrive while the sheet is open, when a post went through unanswered. The next try then edits it. */
  review: Review | null;
  onClose: () => void;
}

export function ReviewSheet({ venueId, review, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: reviewInputSchema,
    initial: { stars: review?.stars ?? 0, text: review?.text ?? '' },
    send: (input) => (review ? editReview(review.id, input) : postReview(venueId, input)),
    afterLostAnswer: { already_reviewed: (input) => editOwnReview(venueId, input) },
    refreshes: REVIEW_PATHS,
    onSuccess: () => {
      onClose();
      showToast({ message: t('community.reviews.posted') });
    },
  });

  return (
    <FormSheet
      title={t(review ? 'community.reviews.edit' : 'community.reviews.write')}
      form={form}
      submitLabel={t(review ? 'common.save' : 'community.reviews.post')}
      onClose={onClose}
    >
      <StarChoice
        stars={form.values.stars}
        error={form.errors.stars && t('community.reviews.chooseStars')}
        onChange={(stars) => form.change({ stars })}
      />
      <TextField
        {...form.field('text')}
        multiline
        label={t('community.reviews.text')}
        hint={t('community.reviews.textHint', { min: LENGTHS.review.min })}
        maxCharacters={LENGTHS.review.max}
      />
    </FormSheet>
  );
}
