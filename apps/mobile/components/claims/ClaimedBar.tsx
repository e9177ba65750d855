import type { Claim } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';

/** Names the listing that the venue will replace. Null is one that is known by its id alone. */
export function ClaimedBar({ claim }: { claim: Claim | null }): ReactNode {
  const { t } = useTranslation();
  const bar = claim && [claim.name, claim.address].filter(Boolean).join(', ');
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name="link" size={18} tone="action" />
      <View className="flex-1">
        <AppText variant="label">
          {bar ? t('registration.claim.title', { bar }) : t('registration.claim.unnamed')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('registration.claim.message')}
        </AppText>
      </View>
    </View>
  );
}
