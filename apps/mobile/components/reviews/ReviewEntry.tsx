import type { Review } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { LongText } from '@/components/shared/LongText';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { momentText } from '@/lib/dates';
import { GivenStars } from './Stars';

interface ReviewEntryProps {
  review: Review;
  /** Shown in place of the author, in a list of one's own reviews. */
  venue?: { name: string; onPress?: () => void };
  /** Offers to report it or block its author. */
  onFlag?: () => void;
  /** Its buttons. */
  children?: ReactNode;
}

export function ReviewEntry({ review, venue, onFlag, children }: ReviewEntryProps): ReactNode {
  const { t } = useTranslation();
  const author = review.mine ? t('community.reviews.yours') : review.authorName;
  const edited = review.updatedAt > review.createdAt ? ` · ${t('community.reviews.edited')}` : '';
  return (
    <Card padding="rows" className="gap-2 pb-4">
      <ListRow
        leading={<PhotoTile name={venue?.name ?? review.authorName} size={40} />}
        title={venue?.name ?? author}
        subtitle={momentText(review.createdAt) + edited}
        onPress={venue?.onPress}
        trailing={
          onFlag && (
            <IconButton
              variant="plain"
              icon="flag"
              label={t('reports.options', { name: review.authorName })}
              onPress={onFlag}
            />
          )
        }
      />
      <GivenStars stars={review.stars} />
      <LongText>{review.text}</LongText>
      {review.reply !== null && (
        <View className="gap-0.5 rounded-md bg-surface p-3">
          <AppText variant="captionStrong">{t('community.reply.heading')}</AppText>
          <LongText>{review.reply}</LongText>
        </View>
      )}
      {children && <View className="flex-row flex-wrap gap-2 pt-1">{children}</View>}
    </Card>
  );
}
