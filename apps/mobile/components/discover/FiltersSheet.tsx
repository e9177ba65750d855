import { tagBits } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { CheckRow } from '@/components/shared/CheckRow';
import { Notice } from '@/components/shared/Notice';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { Sheet } from '@/components/shared/Sheet';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { CategoryChoices, FeatureChoices } from '@/components/shared/TagPicker';
import { changeProfile } from '@/lib/api/accounts';
import { NO_FILTERS, tagsOf } from '@/lib/discover/filters';
import { numberText } from '@/lib/numbers';
import { tagText } from '@/lib/tag-text';
import { useWrite } from '@/lib/write';
import { updateUser, useUser } from '@/stores/session';
import { RadiusSlider } from './RadiusSlider';
import { SortPicker } from './SortPicker';
import type { Discovery } from './use-discovery';

function DedicatedChoices({ wishes: { categories, dedicated }, change }: Discovery): ReactNode {
  const { t } = useTranslation();
  if (categories.length === 0) return null;
  return (
    <View role="group" aria-label={t('discover.filters.dedicated')} className="gap-2">
      <SectionHeading icon="award" title={t('discover.filters.dedicated')} />
      <AppText variant="caption" tone="muted">
        {t('discover.filters.dedicatedHint')}
      </AppText>

      {categories.map((category) => (
        <CheckRow
          key={category}
          label={tagText(category, categories)}
          checked={dedicated.includes(category)}
          onChange={(checked) =>
            change({
              dedicated: checked
                ? [...dedicated, category]
                : dedicated.filter((each) => each !== category),
            })
          }
        />
      ))}
    </View>
  );
}

function SavePreferences({ wishes }: Discovery): ReactNode {
  const { t } = useTranslation();
  const { preferredCategories, preferredFeatures } = useUser();
  const save = useWrite({ send: changeProfile, onSuccess: updateUser });
  if (tagBits(tagsOf(wishes)) === tagBits([...preferredCategories, ...preferredFeatures])) {
    return (
      tagsOf(wishes).length > 0 && <Notice kind="success" message={t('discover.filters.saved')} />
    );
  }
  return (
    <SubmitButton
      write={save}
      variant="tonal"
      icon="heart"
      label={t('discover.filters.save')}
      onPress={() =>
        save.run({ preferredCategories: wishes.categories, preferredFeatures: wishes.features })
      }
    />
  );
}

/** Every change applies at once, so the counts are always those of the list behind it. */
export function FiltersSheet({
  discovery,
  onClose,
}: {
  discovery: Discovery;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { wishes, results, change } = discovery;

  function showLabel(): string {
    if (!results) return t('common.done');
    if (results.total === 0) return t('discover.filters.showNone');
    return t('discover.filters.show', { count: results.total, number: numberText(results.total) });
  }

  return (
    <Sheet
      title={t('discover.filters.title')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-x-2">
          <Button
            variant="plain"
            label={t('discover.filters.clear')}
            className="grow"
            onPress={() => change(NO_FILTERS)}
          />
          <Button label={showLabel()} className="shrink grow-[4]" onPress={onClose} />
        </View>
      }
    >
      <CheckRow
        label={t('discover.filters.openNow')}
        note={results?.openNowTotal}
        checked={wishes.openNow}
        onChange={(openNow) => change({ openNow })}
      />

      <RadiusSlider radius={wishes.radius} onChange={(radius) => change({ radius })} />
      <CategoryChoices
        chosen={wishes.categories}
        counts={results?.facets}
        onChange={(categories) => change({ categories })}
      />
      <AppText variant="caption" tone="muted">
        {t('discover.tagSource')}
      </AppText>
      <DedicatedChoices {...discovery} />
      <FeatureChoices
        chosen={wishes.features}
        counts={results?.facets}
        onChange={(features) => change({ features })}
      />
      <SavePreferences {...discovery} />
      <SortPicker sort={wishes.sort} onChange={(sort) => change({ sort })} />
    </Sheet>
  );
}
