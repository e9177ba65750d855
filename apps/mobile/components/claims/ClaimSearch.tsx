import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { claimTo, pinOf } from '@/lib/venue-form/venue-values';
import { BarSearchResults } from './BarSearchResults';

/** Adds or changes the claim of a venue that is already filled in, and leaves the rest as it is. */
export function ClaimSearch({ form }: { form: VenueForm }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const pin = pinOf(form.values);

  if (typed === null) {
    return (
      <Button
        compact
        variant="tonal"
        icon="search"
        label={t(`registration.claim.${form.values.osmId ? 'change' : 'add'}`)}
        onPress={() => setTyped(form.values.name)}
      />
    );
  }
  return (
    <Card className="gap-3">
      <TextField
        label={t('registration.claim.search')}
        value={typed}
        autoCorrect={false}
        onChangeText={setTyped}
        trailing={
          <IconButton
            variant="plain"
            icon="x"
            label={t('common.close')}
            onPress={() => setTyped(null)}
          />
        }
      />
      <BarSearchResults
        typed={typed}
        origin={pin && { kind: 'pin', point: pin }}
        onClaim={(bar) => {
          form.change(claimTo(bar));
          setTyped(null);
        }}
      />
    </Card>
  );
}
