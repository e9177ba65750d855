import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { withParts, type VenuePart } from '@/lib/venue-form/venue-parts';
import type { VenueValues } from '@/lib/venue-form/venue-values';

interface ChangedElsewhereSheetProps {
  form: VenueForm;
  stored: VenueValues;
  parts: VenuePart[];
  onClose: () => void;
}

/** What another device saved. Where both changed one thing, this form's stays until the owner says. */
export function ChangedElsewhereSheet({
  form,
  stored,
  parts,
  onClose,
}: ChangedElsewhereSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('registration.elsewhere.title')}
      onClose={onClose}
      footer={<Button label={t('registration.elsewhere.review')} onPress={onClose} />}
    >
      <AppText tone="soft">{t('registration.elsewhere.message')}</AppText>
      {parts.map((part) => (
        <View
          key={part.label()}
          role="group"
          aria-label={part.label()}
          className="gap-1 rounded-md bg-surface p-3"
        >
          <AppText variant="label">{part.label()}</AppText>
          <AppText tone="soft">
            {t('registration.elsewhere.now', { value: part.text(stored) })}
          </AppText>
          {!part.isSame(form.values, stored) && (
            <>
              <AppText tone="action">
                {t('registration.elsewhere.yours', { value: part.text(form.values) })}
              </AppText>
              <Button
                compact
                variant="plain"
                className="-ml-3 self-start"
                label={t('registration.elsewhere.take')}
                onPress={() => form.change(withParts(form.values, stored, [part]))}
              />
            </>
          )}
        </View>
      ))}
    </Sheet>
  );
}
