import type { PartnerOffer } from '@breakfast/contract';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { dateText } from '@/lib/dates';
import { showToast } from '@/stores/toast';

export function OfferEntry({ offer }: { offer: PartnerOffer }): ReactNode {
  const { t } = useTranslation();

  async function copyCode(): Promise<void> {
    if (await setStringAsync(offer.code)) showToast({ message: t('community.offers.copied') });
  }

  return (
    <Card padding="rows" className="gap-2 pb-4">
      <ListRow
        leading={<PhotoTile name={offer.supplierName} size={40} />}
        title={offer.supplierName}
        subtitle={t('community.offers.expires', { date: dateText(offer.expiresAt) })}
      />
      <AppText variant="heading" level={2}>
        {offer.title}
      </AppText>
      <View className="flex-row items-center gap-2 rounded-md bg-points-tint py-1.5 pl-3.5 pr-1.5">
        <View className="flex-1">
          <AppText variant="caption" tone="points">
            {t('community.offers.code')}
          </AppText>
          <AppText selectable variant="strong" tone="points">
            {offer.code}
          </AppText>
        </View>
        <IconButton
          variant="plain"
          icon="copy"
          label={t('community.offers.copy', { code: offer.code })}
          onPress={() => void copyCode()}
        />
      </View>
    </Card>
  );
}
