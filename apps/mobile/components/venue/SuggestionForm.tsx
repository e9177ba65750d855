import {
  LENGTHS,
  SUGGESTIBLE_FEATURES,
  type Interval,
  type Tag,
  type VenueSummary,
} from '@breakfast/contract';
import { suggestionInputSchema } from '@breakfast/contract/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { CheckRow } from '@/components/shared/CheckRow';
import { Chip } from '@/components/shared/Chip';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Page } from '@/components/shared/Page';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { CategoryChoices } from '@/components/shared/TagPicker';
import { TextField } from '@/components/shared/TextField';
import { HoursEditor } from '@/components/venue-form/HoursEditor';
import { sendSuggestion } from '@/lib/api/discovery';
import { tagsOf, toggled } from '@/lib/discover/filters';
import { useForm } from '@/lib/form';
import { readHours } from '@/lib/venue-form/typed-hours';
import { goBack } from '@/stores/navigation';

type Known = Pick<VenueSummary, 'categories' | 'features' | 'hours'>;
type Values = Known & { closedDown: boolean; note: string };

function weekKey(hours: readonly Interval[]): string {
  return hours
    .map(({ day, open, close }) => `${day} ${open} ${close}`)
    .sort()
    .join();
}

/** The form starts from what the listing says, and only the differences are sent. */
function differences(known: Known, { closedDown, note, ...seen }: Values): object {
  if (closedDown) return { closedDown, note };
  const isNew = (tag: Tag): boolean => !tagsOf(known).includes(tag);
  const hours = readHours(seen.hours);
  return {
    categories: seen.categories.filter(isNew),
    features: seen.features.filter(isNew),
    without: tagsOf(known).filter((tag) => !tagsOf(seen).includes(tag)),
    hours: weekKey(hours) === weekKey(known.hours) ? [] : hours,
    note,
  };
}

/** What a visitor found at a listing, for the operator to accept. */
export function SuggestionForm({ listing }: { listing: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const [known] = useState<Known>(listing);
  const [editsHours, setEditsHours] = useState(false);
  const [isSent, setSent] = useState(false);
  const { categories, features, hours } = known;
  const form = useForm({
    schema: suggestionInputSchema,
    initial: { categories, features, hours, closedDown: false, note: '' } as Values,
    toInput: (values) => differences(known, values),
    send: (suggestion) => sendSuggestion(listing.id, suggestion),
    onSuccess: () => setSent(true),
  });
  const { values, errors } = form;
  // "Nothing to send" stands under the note, and any change answers it.
  const change = (changes: Partial<Values>): void => form.change({ note: values.note, ...changes });
  const frame = { title: t('venue.suggest.title'), backTo: `/venue/${listing.id}` } as const;

  if (isSent) {
    return (
      <Page {...frame}>
        <BlankState
          icon="heart"
          title={t('venue.suggest.thanks')}
          message={t('venue.suggest.next')}
        >
          <Button label={t('common.done')} onPress={() => goBack(frame.backTo)} />
        </BlankState>
      </Page>
    );
  }
  return (
    <Page
      {...frame}
      footer={<SubmitButton write={form} label={t('venue.suggest.send')} onPress={form.submit} />}
    >
      <AppText tone="soft">{t('venue.suggest.intro', { venue: listing.name })}</AppText>
      {!values.closedDown && (
        <>
          <CategoryChoices
            chosen={values.categories}
            onChange={(chosen) => change({ categories: chosen })}
          />
          <View role="group" aria-label={t('common.features')} className="gap-2">
            <SectionHeading icon="sun" title={t('common.features')} />
            <View className="flex-row flex-wrap gap-2">
              {SUGGESTIBLE_FEATURES.map((feature) => {
                const isChosen = values.features.includes(feature);
                return (
                  <Chip
                    key={feature}
                    label={t(`tags.${feature}`)}
                    selected={isChosen}
                    onPress={() =>
                      change({ features: toggled(values.features, feature, !isChosen) })
                    }
                  />
                );
              })}
            </View>
          </View>
          <SectionHeading icon="clock" title={t('venue.hours.title')} />
          {editsHours ? (
            <HoursEditor
              week={values.hours}
              onChange={(week) => change({ hours: week })}
              error={errors.hours}
            />
          ) : (
            <Button
              compact
              variant="tonal"
              label={t(hours.length > 0 ? 'venue.suggest.correctHours' : 'venue.suggest.addHours')}
              onPress={() => setEditsHours(true)}
            />
          )}
        </>
      )}
      <CheckRow
        label={t('venue.suggest.closedDown')}
        checked={values.closedDown}
        onChange={(closedDown) => change({ closedDown })}
      />
      <TextField
        {...form.field('note')}
        wraps
        label={t('venue.suggest.note')}
        maxCharacters={LENGTHS.note.max}
      />
      <DiscardGuard when={form.isDirty} />
    </Page>
  );
}
