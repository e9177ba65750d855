import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { dateText } from '@/lib/dates';
import { isTextLarge } from '@/lib/text-scale';
import { setMode, useMode, useUser } from '@/stores/session';
import { NameSheet } from './NameForms';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, createdAt, venueId } = useUser();
  const mode = useMode();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        {!isTextLarge() && <PhotoTile name={displayName ?? ''} size={56} />}
        <View className="flex-1">
          <AppText variant="heading">{displayName}</AppText>
          <AppText variant="caption" tone="muted">
            {t('account.since', { date: dateText(createdAt) })}
          </AppText>
        </View>
        <IconButton
          icon="edit-2"
          label={t('account.name.change')}
          onPress={() => setRenaming(true)}
        />
      </View>
      {venueId !== null && (
        <SegmentedControl
          label={t('account.mode.label')}
          value={mode}
          onChange={setMode}
          options={[
            { value: 'customer', label: t('account.mode.customer'), icon: 'coffee' },
            { value: 'merchant', label: t('account.mode.merchant'), icon: 'home' },
          ]}
        />
      )}
      {isRenaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Card>
  );
}
