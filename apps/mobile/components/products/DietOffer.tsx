import { DIETS, type Diet, type Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { changeVenue } from '@/lib/api/registration';
import { useWrite } from '@/lib/write';
import { hideHint, useHiddenHints } from '@/stores/owner-hints';
import { showToast } from '@/stores/toast';

/** A diet that a product has and the venue lacks, so that its filter passes the venue by. */
export function useOfferedDiet(venue: Venue): Diet | undefined {
  const hidden = useHiddenHints();
  return DIETS.find(
    (diet) =>
      hidden?.includes(diet) === false &&
      !venue.categories.includes(diet) &&
      venue.products.some(({ categories }) => categories.includes(diet)),
  );
}

export function DietOffer({ venue, diet }: { venue: Venue; diet: Diet }): ReactNode {
  const { t } = useTranslation();
  const tag = t(`tags.${diet}`);
  const adding = useWrite({
    send: () =>
      changeVenue(venue.id, ({ categories }) => ({
        categories: [...new Set([...categories, diet])],
      })),
    refreshes: ['/venues'],
    onSuccess: () => showToast({ message: t('registration.products.offer.added', { tag }) }),
  });
  return (
    <View className="gap-2 rounded-md bg-points-tint p-3">
      <AppText role="status" variant="captionStrong" tone="points">
        {t('registration.products.offer.message', { tag })}
      </AppText>
      <View className="flex-row flex-wrap items-end gap-2">
        <SubmitButton
          compact
          write={adding}
          className="shrink grow"
          label={t('registration.products.offer.add', { tag })}
          onPress={() => adding.run()}
        />
        <Button
          compact
          variant="plain"
          label={t('registration.notNow')}
          onPress={() => hideHint(diet)}
        />
      </View>
    </View>
  );
}
