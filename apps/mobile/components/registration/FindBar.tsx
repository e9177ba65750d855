import type { ClaimCandidate } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarSearchResults } from '@/components/claims/BarSearchResults';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { TextField } from '@/components/shared/TextField';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import {
  hasDetails,
  openClaimDoubts,
  valuesOfBar,
  type VenueValues,
} from '@/lib/venue-form/venue-values';
import { usePosition } from '@/stores/position';
import { ReplaceDraftSheet } from './ListingPrefill';

interface FindBarProps {
  form: VenueForm;
  onFill: (values: VenueValues) => void;
  onNext: () => void;
}

export function FindBar({ form, onFill, onNext }: FindBarProps): ReactNode {
  const { t } = useTranslation();
  const { values } = form;
  const { position } = usePosition();
  const [asked, setAsked] = useState<ClaimCandidate | null>(null);
  const isSearching = !values.osmId || openClaimDoubts(values).includes('name');

  return (
    <Card className="gap-3">
      <AppText tone="soft">{t('registration.find.intro')}</AppText>
      <TextField
        {...form.field('name')}
        label={t('registration.name')}
        autoFocus={values.name === ''}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={onNext}
      />
      {isSearching && (
        <BarSearchResults
          typed={values.name}
          origin={position && { kind: 'you', point: position }}
          onClaim={(bar) => (hasDetails(values) ? setAsked(bar) : onFill(valuesOfBar(bar)))}
        />
      )}
      {asked && (
        <ReplaceDraftSheet
          name={asked.name}
          onConfirm={() => onFill(valuesOfBar(asked))}
          onClose={() => setAsked(null)}
        />
      )}
    </Card>
  );
}
