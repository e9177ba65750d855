import { LENGTHS, LIMITS, type Venue } from '@breakfast/contract';
import { venueFieldsSchema } from '@breakfast/contract/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { FieldError } from '@/components/shared/FieldError';
import { FormSheet } from '@/components/shared/FormSheet';
import { TextField } from '@/components/shared/TextField';
import { changeVenue } from '@/lib/api/registration';
import { useForm } from '@/lib/form';
import { typedNumber } from '@/lib/numbers';
import { isTextLarge } from '@/lib/text-scale';
import { showToast } from '@/stores/toast';

const earningSchema = venueFieldsSchema.pick({ earning: true, awardPresets: true });

/** The owner's sentence on what a visit earns, and the amounts that Scan offers. */
export function EarningSheet({ venue, onClose }: { venue: Venue; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [initial] = useState(() => ({
    earning: venue.earning ?? '',
    awardPresets: Array.from({ length: LIMITS.awardPresets }, (_, at) =>
      String(venue.awardPresets[at] ?? ''),
    ),
  }));
  const form = useForm({
    schema: earningSchema,
    initial,
    // A field that was not touched is left out, and keeps what another device may have saved.
    toInput: ({ earning, awardPresets }) => ({
      earning: earning === initial.earning ? undefined : earning,
      awardPresets:
        awardPresets === initial.awardPresets
          ? undefined
          : awardPresets.flatMap((text) => typedNumber(text) ?? []),
    }),
    send: (changes) => changeVenue(venue.id, () => changes),
    refreshes: ['/venues'],
    onSuccess: () => {
      showToast({ message: t('common.saved') });
      onClose();
    },
  });
  const amounts = form.values.awardPresets;

  return (
    <FormSheet
      title={t('registration.earning.title')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        {...form.field('earning')}
        wraps
        label={t('registration.earning.sentence')}
        placeholder={t('registration.earning.example')}
        hint={t('registration.earning.sentenceHint')}
        maxCharacters={LENGTHS.note.max}
      />
      <View role="group" aria-label={t('registration.earning.amounts')} className="gap-1.5">
        <AppText variant="label">{t('registration.earning.amounts')}</AppText>
        <AppText variant="caption" tone="muted">
          {t('registration.earning.amountsHint', LIMITS.awardPoints)}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          {amounts.map((amount, at) => (
            <TextField
              key={at}
              className={`min-w-0 grow ${isTextLarge() ? 'basis-2/5' : 'basis-1/5'}`}
              label={t('registration.earning.amount', { number: at + 1 })}
              value={amount}
              inputMode="numeric"
              selectTextOnFocus
              onChangeText={(text) =>
                form.change({
                  awardPresets: amounts.map((each, index) => (index === at ? text : each)),
                })
              }
            />
          ))}
        </View>
        <FieldError message={form.errors.awardPresets} />
      </View>
    </FormSheet>
  );
}
