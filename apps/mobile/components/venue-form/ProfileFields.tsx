import { FEATURES, keepsApartWithDiet, LENGTHS } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { FieldError } from '@/components/shared/FieldError';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { CategoryChoices, FeatureChoices } from '@/components/shared/TagPicker';
import { TextField } from '@/components/shared/TextField';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { withCategories } from '@/lib/venue-form/venue-values';
import { tagText } from '@/lib/tag-text';

function DedicatedChoices({ form }: { form: VenueForm }): ReactNode {
  const { t } = useTranslation();
  const { categories, dedicated } = form.values;
  // "Everything is traditional" promises nothing, but a venue that has it set can take it back.
  const offered = categories.filter(
    (category) => dedicated.includes(category) || !['traditional', 'regional'].includes(category),
  );
  if (offered.length === 0) return null;
  return (
    <Card role="group" aria-label={t('registration.offer.dedicated')} className="gap-2">
      <AppText variant="label">{t('registration.offer.dedicated')}</AppText>
      <AppText variant="caption" tone="muted">
        {t('registration.offer.dedicatedHint')}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {offered.map((category) => {
          const isChosen = dedicated.includes(category);
          const others = dedicated.filter((each) => each !== category);
          return (
            <Chip
              key={category}
              label={tagText(category, offered)}
              selected={isChosen}
              onPress={() => form.change({ dedicated: isChosen ? others : [...others, category] })}
            />
          );
        })}
      </View>
      <FieldError message={form.errors.dedicated} />
    </Card>
  );
}

export function ProfileFields({ form }: { form: VenueForm }): ReactNode {
  const { t } = useTranslation();
  const { values } = form;
  return (
    <>
      <CategoryChoices
        chosen={values.categories}
        error={form.errors.categories}
        onChange={(categories) => form.change(withCategories(values, categories))}
      />
      <DedicatedChoices form={form} />
      <FeatureChoices
        chosen={values.features}
        offered={FEATURES.filter((feature) =>
          keepsApartWithDiet({ ...values, features: [feature] }),
        )}
        error={form.errors.features}
        onChange={(features) => form.change({ features })}
      />
      {values.categories.includes('gluten-free') && (
        <AppText variant="caption" tone="muted">
          {t('registration.offer.keptApartHint')}
        </AppText>
      )}
      <SectionHeading icon="align-left" title={t('registration.offer.about')} />
      <Card>
        <TextField
          {...form.field('description')}
          multiline
          label={t('registration.description')}
          placeholder={t('registration.offer.descriptionExample')}
          maxCharacters={LENGTHS.description.max}
        />
      </Card>
    </>
  );
}
