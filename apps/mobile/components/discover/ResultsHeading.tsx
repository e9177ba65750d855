import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Tap } from '@/components/shared/Tap';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { numberText } from '@/lib/numbers';
import { isTextLarge } from '@/lib/text-scale';
import { TONES } from '@/lib/theme';
import type { Discovery } from './use-discovery';

/** How many were found, or that the answer is on its way. `drawn` is how many of them a map has. */
export function ResultCount({
  results,
  saved,
  isUpdating,
  drawn,
}: Discovery & { drawn?: number }): ReactNode {
  const { t } = useTranslation();
  const count = results?.total ?? 0;
  const values = { count, number: numberText(count), radius: results?.query.radius };
  const found =
    drawn !== undefined && drawn < count
      ? t('discover.view.someDrawn', { ...values, drawn: numberText(drawn) })
      : t(saved ? 'discover.saved.found' : 'discover.found', values);
  useAnnouncement(isUpdating ? null : found);
  return (
    <View className="shrink flex-row items-center gap-2">
      {isUpdating && (
        <ActivityIndicator aria-label={t('common.loading')} size={16} color={TONES.action} />
      )}
      <AppText
        role="status"
        variant="captionStrong"
        tone={isUpdating ? 'muted' : 'ink'}
        className="shrink"
      >
        {isUpdating ? t('discover.updating') : found}
      </AppText>
    </View>
  );
}

/** The count, and one tap between Nearest and Best. */
export function ResultsHeading(discovery: Discovery): ReactNode {
  const { t } = useTranslation();
  const { sort } = discovery.filters;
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

/** With a time asked for: how many more might be open, and one tap to list them too. */
export function UnknownHoursLine({ counts, filters, change }: Discovery): ReactNode {
  const { t } = useTranslation();
  const count = counts?.unknownHoursTotal;
  if (!count || !(filters.openNow || filters.openAt)) return null;
  const isLarge = isTextLarge();
  const state = filters.unknownHours ? 'shown' : 'hidden';
  return (
    <Tap
      className={`gap-x-2 rounded-md bg-surface px-3 py-1.5 ${isLarge ? '' : 'flex-row items-center'}`}
      onPress={() => change({ unknownHours: !filters.unknownHours })}
    >
      {!isLarge && <Icon name="help-circle" size={15} tone="muted" />}
      <AppText variant="caption" tone="soft" className="shrink grow">
        {t(`discover.unknownHours.${state}`, { count, number: numberText(count) })}
      </AppText>
      <AppText variant="captionStrong" tone="action">
        {t(`discover.unknownHours.${filters.unknownHours ? 'hide' : 'show'}`)}
      </AppText>
    </Tap>
  );
}
