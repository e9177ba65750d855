import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferEntry } from '@/components/partner-offers/OfferEntry';
import { BlankState } from '@/components/shared/BlankState';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { isRefusal } from '@/lib/api/api-error';
import { partnerOffersRead } from '@/lib/api/offers';
import { useRead } from '@/lib/read';

export function PartnerOffersPage(): ReactNode {
  const { t } = useTranslation();
  const read = useRead(partnerOffersRead);
  return (
    <Page title={t('community.offers.title')} backTo="/my-venue">
      {isRefusal(read.error, 'not_owner') ? (
        <BlankState
          icon="lock"
          title={t('community.offers.locked')}
          message={t('community.offers.lockedHint')}
        />
      ) : (
        <ReadBoundary
          read={read}
          isEmpty={({ offers }) => offers.length === 0}
          empty={
            <BlankState
              icon="tag"
              title={t('community.offers.none')}
              message={t('community.offers.noneHint')}
            />
          }
        >
          {({ offers }) => offers.map((offer) => <OfferEntry key={offer.id} offer={offer} />)}
        </ReadBoundary>
      )}
    </Page>
  );
}
