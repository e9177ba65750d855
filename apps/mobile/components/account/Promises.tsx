import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';

const PROMISES = [
  { name: 'find', icon: 'compass' },
  { name: 'earn', icon: 'gift' },
  { name: 'treat', icon: 'send' },
] as const;

/** What an account is good for. */
export function Promises(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="px-1">
      {PROMISES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`account.promises.${name}.title`)}
          subtitle={t(`account.promises.${name}.text`)}
        />
      ))}
    </View>
  );
}
