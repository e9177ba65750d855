import { tagBits, type User } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { CheckRow } from '@/components/shared/CheckRow';
import { Notice } from '@/components/shared/Notice';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { Sheet } from '@/components/shared/Sheet';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { CategoryChoices, FeatureChoices } from '@/components/shared/TagPicker';
import { changeProfile } from '@/lib/api/accounts';
import { ANY_TIME, CLEARED, tagsOf, toggled, type Filters } from '@/lib/discover/filters';
import { openAtText } from '@/lib/discover/wording';
import { tagText } from '@/lib/tag-text';
import { useWrite } from '@/lib/write';
import { updateUser, useOptionalUser } from '@/stores/session';
import { RadiusSlider } from './RadiusSlider';
import { ShowResults, type SearchSheetProps } from './ShowResults';
import { SortPicker } from './SortPicker';
import type { Discovery } from './use-discovery';

function DedicatedChoices({ filters: { categories, dedicated }, change }: Discovery): ReactNode {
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
          onChange={(checked) => change({ dedicated: toggled(dedicated, category, checked) })}
        />
      ))}
    </View>
  );
}

function SavePreferences({ filters, user }: { filters: Filters; user: User }): ReactNode {
  const { t } = useTranslation();
  const save = useWrite({ send: changeProfile, onSuccess: updateUser });
  const tags = tagsOf(filters);
  if (tagBits(tags) === tagBits([...user.preferredCategories, ...user.preferredFeatures])) {
    return tags.length > 0 && <Notice kind="success" message={t('discover.filters.saved')} />;
  }
  return (
    <SubmitButton
      write={save}
      variant="tonal"
      icon="heart"
      label={t('discover.filters.save')}
      onPress={() =>
        save.run({ preferredCategories: filters.categories, preferredFeatures: filters.features })
      }
    />
  );
}

/** Every change applies at once, so the counts are always those of the list behind it. */
export function FiltersSheet({ discovery, onClose }: SearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { filters, counts, change } = discovery;
  const user = useOptionalUser();
  const clear = { label: t('discover.filters.clear'), onPress: () => change(CLEARED) };
  return (
    <Sheet
      title={t('discover.filters.title')}
      onClose={onClose}
      footer={<ShowResults discovery={discovery} onClose={onClose} undo={clear} />}
    >
      <View className="gap-2">
        {filters.openAt ? (
          <CheckRow
            label={t('discover.when.at', { time: openAtText(filters.openAt) })}
            checked
            onChange={() => change(ANY_TIME)}
          />
        ) : (
          <CheckRow
            label={t('discover.when.now')}
            note={counts?.openNowTotal}
            checked={filters.openNow}
            onChange={(openNow) => change({ openNow })}
          />
        )}
        <CheckRow
          label={t('discover.filters.registered')}
          note={counts?.registeredTotal}
          checked={filters.registered}
          onChange={(registered) => change({ registered })}
        />
      </View>
      <RadiusSlider radius={filters.radius} onChange={(radius) => change({ radius })} />
      <CategoryChoices
        chosen={filters.categories}
        counts={counts?.facets}
        onChange={(categories) => change({ categories })}
      />
      <AppText variant="caption" tone="muted">
        {t('discover.tagSource')}
      </AppText>
      <DedicatedChoices {...discovery} />
      <FeatureChoices
        chosen={filters.features}
        counts={counts?.facets}
        onChange={(features) => change({ features })}
      />
      {user && <SavePreferences filters={filters} user={user} />}
      <SortPicker sort={filters.sort} onChange={(sort) => change({ sort })} />
    </Sheet>
  );
}
