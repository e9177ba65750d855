import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';

const BENEFITS = {
  customers: [
    { name: 'find', icon: 'compass' },
    { name: 'earn', icon: 'gift' },
    { name: 'treat', icon: 'send' },
  ],
  owners: [
    { name: 'found', icon: 'map-pin' },
    { name: 'regulars', icon: 'gift' },
    { name: 'news', icon: 'bell' },
  ],
} as const;

/** What an account, or registering a venue, is good for. */
export function Benefits({ to = 'customers' }: { to?: keyof typeof BENEFITS }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="px-1">
      {BENEFITS[to].map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`account.benefits.${name}.title`)}
          subtitle={t(`account.benefits.${name}.text`)}
        />
      ))}
    </View>
  );
}
