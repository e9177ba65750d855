import { LENGTHS, type Business } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { TextField } from '@/components/shared/TextField';
import { businessesRead } from '@/lib/api/registration';
import { useRead } from '@/lib/read';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { hasDetails, valuesOf, type VenueValues } from '@/lib/venue-form/venue-values';
import { useDebounced } from '@/lib/use-debounced';
import { ClaimNotice } from '@/components/venue-form/ClaimNotice';
import { ReplaceDraftSheet } from './ListingPrefill';
import { Suggestions } from '@/components/venue-form/Suggestions';

const MOST_SUGGESTIONS = 6;

interface FindBarProps {
  form: VenueForm;
  onFill: (values: VenueValues) => void;
  onNext: () => void;
}

export function FindBar({ form, onFill, onNext }: FindBarProps): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Business | null>(null);
  const name = useDebounced(form.values.name.trim());
  const isSearching = name.length >= 2 && name.length <= LENGTHS.name.max && !form.values.osmId;
  const found = useRead(businessesRead(name, null), { enabled: isSearching, keepPrevious: true });
  const businesses = isSearching ? found.data?.businesses.slice(0, MOST_SUGGESTIONS) : undefined;

  return (
    <Card className="gap-3">
      <AppText tone="soft">{t('registration.find.intro')}</AppText>
      <TextField
        {...form.field('name')}
        label={t('registration.name')}
        autoFocus={form.values.name === ''}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        hint={businesses?.length === 0 ? t('registration.find.none') : undefined}
        onSubmitEditing={onNext}
      />
      {businesses && businesses.length > 0 && (
        <>
          <Suggestions label={t('registration.find.results')}>
            {businesses.map((business) => (
              <ListRow
                key={business.osmId}
                title={business.name}
                subtitle={business.address}
                onPress={() =>
                  hasDetails(form.values) ? setAsked(business) : onFill(valuesOf(business))
                }
              />
            ))}
          </Suggestions>
          <AppText variant="caption" tone="muted">
            {t('registration.find.credit')}
          </AppText>
        </>
      )}
      <ClaimNotice form={form} />
      {asked && (
        <ReplaceDraftSheet
          name={asked.name}
          onConfirm={() => onFill(valuesOf(asked))}
          onClose={() => setAsked(null)}
        />
      )}
    </Card>
  );
}
