import { isCategory, type Tag, type VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { tagsOf } from '@/lib/discover/filters';
import { tagText } from '@/lib/tag-text';

const PILLS = {
  strict: { fill: 'bg-good-tint', tone: 'good' },
  category: { fill: 'bg-action-tint', tone: 'action' },
  feature: { fill: 'bg-surface', tone: 'soft' },
} as const;

function TagPills({ tags, venue }: { tags: Tag[]; venue: VenueSummary }): ReactNode {
  useTranslation();
  return (
    <View role="list" className="flex-row flex-wrap gap-2">
      {tags.map((tag) => {
        const isStrict =
          tag === 'gluten-kept-apart' || venue.dedicated.some((each) => each === tag);
        const { fill, tone } =
          PILLS[isStrict ? 'strict' : isCategory(tag) ? 'category' : 'feature'];
        return (
          <View key={tag} role="listitem" className={`shrink rounded-full px-3 py-1.5 ${fill}`}>
            <AppText variant="captionStrong" tone={tone}>
              {tagText(tag, venue.dedicated)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

/** What a registered venue declares. How it handles gluten stands with the diets. */
export function DeclaredTags({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const isOfDiet = (tag: Tag): boolean => isCategory(tag) || tag === 'gluten-kept-apart';
  const features = venue.features.filter((tag) => !isOfDiet(tag));
  return (
    <Card className="gap-3">
      <SectionHeading icon="coffee" title={t('common.categories')} />
      <TagPills venue={venue} tags={tagsOf(venue).filter(isOfDiet)} />
      <AppText variant="caption" tone="muted">
        {t('venue.declared')}
      </AppText>
      {features.length > 0 && (
        <>
          <SectionHeading icon="sun" title={t('common.features')} />
          <TagPills venue={venue} tags={features} />
        </>
      )}
    </Card>
  );
}

/** A listing's tags, each under the source that it comes from. */
export function ListingTags({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const isReported = (tag: Tag): boolean => venue.listing?.reported.includes(tag) ?? false;
  return (['mapped', 'reported'] as const).map((source) => {
    const tags = tagsOf(venue).filter((tag) => isReported(tag) === (source === 'reported'));
    if (tags.length === 0) return null;
    return (
      <View key={source} className="gap-1.5">
        <TagPills venue={venue} tags={tags} />
        <AppText variant="caption" tone="muted">
          {t(`venue.${source}`)}
          {tags.some(isCategory) && ` ${t('venue.askStaff')}`}
        </AppText>
      </View>
    );
  });
}
