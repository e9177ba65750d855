import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { usePhoneRules } from '@/lib/use-phone-rules';
import { callPhone } from './other-apps';

export function CallCard({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const shown = usePhoneRules()?.phoneText(phone) ?? phone;
  return (
    <Card padding="rows">
      <ListRow
        icon="phone"
        title={t('venue.call', { phone: shown })}
        onPress={() => callPhone(phone)}
      />
    </Card>
  );
}
