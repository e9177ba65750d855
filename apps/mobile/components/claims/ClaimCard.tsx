import { distanceKm } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FieldError } from '@/components/shared/FieldError';
import { Notice } from '@/components/shared/Notice';
import { distanceText } from '@/lib/numbers';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { NO_CLAIM, openClaimDoubts, pinOf, withPlace } from '@/lib/venue-form/venue-values';
import { ClaimedBar } from './ClaimedBar';
import { TakenNotice } from './TakenNotice';

/** The claimed bar, the way to drop it, and a question once the name or the pin has left it. */
export function ClaimCard({ form }: { form: VenueForm }): ReactNode {
  const { t } = useTranslation();
  const { values, errors } = form;
  const { claim, osmId, name } = values;
  const pin = pinOf(values);
  const doubts = openClaimDoubts(values);
  if (!osmId) return null;

  const question = claim &&
    pin && {
      name: claim.name,
      distance: distanceText(distanceKm(claim, pin)),
    };
  const isAsking = question && doubts.length > 0;
  return (
    <Card className="gap-2">
      <ClaimedBar claim={claim} />
      {claim && (claim.taken || errors.osmId) && <TakenNotice bar={claim} />}
      {isAsking && (
        <Notice
          kind="warning"
          icon="help-circle"
          title={t('registration.claim.doubt.title')}
          message={doubts
            .map((doubt) => t(`registration.claim.doubt.${doubt}`, question))
            .join(' ')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {claim && doubts.includes('pin') && (
          <Button
            compact
            variant="tonal"
            className="w-full"
            label={t('registration.claim.movePin')}
            onPress={() =>
              form.change(
                withPlace('', {
                  ...claim,
                  label: claim.address,
                  precision: 'address',
                  country: null,
                }),
              )
            }
          />
        )}
        {isAsking && pin && (
          <Button
            compact
            variant="tonal"
            className="grow"
            label={t('registration.claim.keep')}
            onPress={() => form.change({ claimedAs: { name, ...pin } })}
          />
        )}
        <Button
          compact
          variant={isAsking ? 'tonal' : 'plain'}
          className={isAsking ? 'grow' : '-mb-2 ml-4'}
          label={t('registration.claim.undo')}
          onPress={() => form.change(NO_CLAIM)}
        />
      </View>
      <FieldError
        message={
          errors.osmId ?? (isAsking && errors.claim ? t('registration.claim.doubt.answer') : null)
        }
      />
    </Card>
  );
}
