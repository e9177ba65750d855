import { LENGTHS, type Review } from '@breakfast/contract';
import { replyInputSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { FormSheet } from '@/components/shared/FormSheet';
import { TextField } from '@/components/shared/TextField';
import { replyToReview, venueReviewsRead } from '@/lib/api/reviews';
import { useForm } from '@/lib/form';
import { showToast } from '@/stores/toast';
import { GivenStars } from './Stars';

interface ReplySheetProps {
  venueId: string;
  review: Review;
  onClose: () => void;
}

export function ReplySheet({ venueId, review, onClose }: ReplySheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: replyInputSchema,
    initial: { reply: review.reply ?? '' },
    send: (input) => replyToReview(review.id, input),
    refreshes: [venueReviewsRead(venueId).path],
    onSuccess: () => {
      onClose();
      showToast({ message: t('community.reply.posted') });
    },
  });

  return (
    <FormSheet
      title={t('community.reply.to', { name: review.authorName })}
      form={form}
      submitLabel={t('community.reply.post')}
      onClose={onClose}
    >
      <GivenStars stars={review.stars} />
      <AppText tone="muted" numberOfLines={4}>
        {review.text}
      </AppText>
      <TextField
        {...form.field('reply')}
        multiline
        label={t('community.reply.label')}
        hint={t('community.reply.hint')}
        maxCharacters={LENGTHS.reply.max}
      />
    </FormSheet>
  );
}
