import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { rewardsRead } from '@/lib/api/rewards';
import { useRead } from '@/lib/read';
import { openScreen } from '@/stores/navigation';

/** What is still missing from the venue's page. It goes away once everything is there. */
export function NextSteps({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const rewards = useRead(rewardsRead(venue.id)).data?.rewards;
  const nextSteps = (
    [
      ['photos', 'camera', '/photos', venue.photos.length === 0],
      ['products', 'coffee', '/products', venue.products.length === 0],
      ['rewards', 'gift', '/my-rewards', rewards?.length === 0],
      ['hours', 'clock', '/edit-venue?section=hours', venue.hours.length === 0],
      ['description', 'align-left', '/edit-venue?section=offer', venue.description === ''],
    ] as const
  ).filter(([, , , isMissing]) => isMissing);

  if (nextSteps.length === 0) return null;
  return (
    <>
      <SectionHeading
        icon="check-square"
        title={t(`registration.nextSteps.${venue.status === 'pending' ? 'whileWaiting' : 'title'}`)}
      />
      <Card padding="rows">
        {nextSteps.map(([name, icon, href]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`registration.nextSteps.${name}.title`)}
            subtitle={t(`registration.nextSteps.${name}.why`)}
            onPress={() => openScreen(href)}
          />
        ))}
      </Card>
    </>
  );
}
