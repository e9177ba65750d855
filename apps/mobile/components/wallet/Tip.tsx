import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import type { IconName } from '@/lib/icon-name';

interface TipProps {
  icon: IconName;
  title: string;
  message: string;
  onDismiss?: () => void;
  /** Its button. */
  children?: ReactNode;
}

/** A next step, offered under the balance. */
export function Tip({ icon, title, message, onDismiss, children }: TipProps): ReactNode {
  const { t } = useTranslation();
  const dismiss = onDismiss && (
    <IconButton
      variant="plain"
      icon="x"
      className="-mr-2"
      label={t('points.tips.dismiss', { title })}
      onPress={onDismiss}
    />
  );
  return (
    <Card padding="rows">
      <ListRow icon={icon} title={title} subtitle={message} trailing={dismiss} />
      {children && <View className="pb-2.5">{children}</View>}
    </Card>
  );
}
