import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Tap } from '@/components/shared/Tap';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { numberText } from '@/lib/numbers';
import type { Discovery } from './use-discovery';

export function ResultCount({ results, saved }: Discovery): ReactNode {
  const { t } = useTranslation();
  const text =
    results &&
    t(saved ? 'discover.saved.found' : 'discover.found', {
      count: results.total,
      number: numberText(results.total),
      radius: results.filters.radius,
    });
  useAnnouncement(text);
  return (
    <AppText role="status" variant="captionStrong" className="shrink">
      {text}
    </AppText>
  );
}

/** The count, and one tap between Nearest and Best. */
export function ResultsHeading(discovery: Discovery): ReactNode {
  const { t } = useTranslation();
  const { sort } = discovery.wishes;
  const name = t(`discover.sort.${sort}`);
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <ResultCount {...discovery} />
      <Tap
        aria-label={t('discover.sort.current', { sort: name })}
        className="flex-row items-center justify-end gap-1.5 rounded-md"
        onPress={() => discovery.change({ sort: sort === 'best' ? 'distance' : 'best' })}
      >
        <AppText variant="captionStrong" tone="action">
          {name}
        </AppText>
        <Icon name="repeat" size={14} tone="action" />
      </Tap>
    </View>
  );
}
