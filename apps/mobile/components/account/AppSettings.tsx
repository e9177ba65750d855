import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { openScreen } from '@/stores/navigation';
import { useSettings } from '@/stores/settings';

const LANGUAGE_CHOICES = ['phone', 'en', 'it'] as const;

export function AppSettings(): ReactNode {
  const { t } = useTranslation();
  const { language, notifications } = useSettings();
  return (
    <Card padding="rows" className="gap-1">
      <SwitchRow
        icon="bell"
        title={t('account.notifications')}
        subtitle={t('account.notificationsHint')}
        value={notifications}
        onChange={(isOn) => useSettings.setState({ notifications: isOn })}
      />
      <ListRow icon="globe" title={t('account.language.label')} />
      <SegmentedControl
        label={t('account.language.label')}
        value={language}
        onChange={(choice) => useSettings.setState({ language: choice })}
        options={LANGUAGE_CHOICES.map((value) => ({
          value,
          label: t(`account.language.${value}`),
        }))}
      />
      <ListRow
        icon="heart"
        title={t('account.credits.title')}
        onPress={() => openScreen('/credits')}
      />
    </Card>
  );
}
