import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { tagText } from '@/lib/tag-text';

const PILLS = {
  dedicated: { fill: 'bg-good-tint', tone: 'good' },
  category: { fill: 'bg-action-tint', tone: 'action' },
  feature: { fill: 'bg-surface', tone: 'soft' },
} as const;

interface TagPill {
  kind: keyof typeof PILLS;
  text: string;
}

function Pills({ pills }: { pills: TagPill[] }): ReactNode {
  return (
    <View role="list" className="flex-row flex-wrap gap-2">
      {pills.map(({ kind, text }) => (
        <View
          key={text}
          role="listitem"
          className={`shrink rounded-full px-3 py-1.5 ${PILLS[kind].fill}`}
        >
          <AppText variant="captionStrong" tone={PILLS[kind].tone}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function TagSections({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const styles = venue.categories.map((category): TagPill => ({
    kind: venue.dedicated.includes(category) ? 'dedicated' : 'category',
    text: tagText(category, venue.dedicated),
  }));
  const features = venue.features.map((feature): TagPill => ({
    kind: 'feature',
    text: t(`tags.${feature}`),
  }));
  const source = venue.registered ? 'venue.declared' : 'venue.mapped';
  return (
    <Card className="gap-3">
      <SectionHeading icon="coffee" title={t('common.categories')} />
      {styles.length > 0 && <Pills pills={styles} />}
      <AppText variant="caption" tone="muted">
        {t(styles.length > 0 ? source : 'venue.noDiets')}
      </AppText>
      {features.length > 0 && (
        <>
          <SectionHeading icon="sun" title={t('common.features')} />
          <Pills pills={features} />
        </>
      )}
    </Card>
  );
}
