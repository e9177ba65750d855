import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { offeredRewards, rewardsRead } from '@/lib/api/rewards';
import { tillsRead } from '@/lib/api/tills';
import { useRead } from '@/lib/read';
import { openScreen } from '@/stores/navigation';
import { hideHint, useHiddenHints } from '@/stores/owner-hints';

/** The way from a bare page to the first customer. It goes once each step is done or skipped. */
export function NextSteps({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const isLive = venue.status === 'approved';
  const hidden = useHiddenHints();
  const rewards = useRead(rewardsRead(venue.id)).data;
  const tills = useRead(tillsRead(venue.id), {
    enabled: isLive && hidden?.includes('till') === false,
  }).data?.tills;
  if (!hidden || !rewards) return null;

  const hasProducts = venue.products.length > 0;
  const steps = [
    ['photos', 'camera', '/photos', venue.photos.length > 0],
    [
      hasProducts ? 'diets' : 'products',
      'coffee',
      '/products',
      venue.products.some(({ categories }) => categories.length > 0),
    ],
    ['hours', 'clock', '/edit-venue?section=hours', venue.hours.length > 0],
    ['description', 'align-left', '/edit-venue?section=offer', venue.description !== ''],
    ['rewards', 'gift', '/my-rewards', offeredRewards(rewards).length > 0],
    ...(isLive
      ? ([
          ['till', 'tablet', '/tills', tills?.some(({ lastUsedAt }) => lastUsedAt !== null)],
          ['poster', 'printer', '/poster', false],
        ] as const)
      : []),
  ] as const;
  const left = steps.filter(([name, , , isDone]) => !isDone && !hidden.includes(name));
  if (left.length === 0) return null;

  const progress = t('registration.nextSteps.left', { count: left.length });
  return (
    <>
      <SectionHeading
        icon="check-square"
        title={t(`registration.nextSteps.${isLive ? 'title' : 'whileWaiting'}`)}
        trailing={
          <AppText variant="caption" tone="muted">
            {progress}
          </AppText>
        }
      />
      <Card padding="rows">
        <View className="pb-1.5 pt-2.5">
          <ProgressBar share={1 - left.length / steps.length} label={progress} />
        </View>
        {left.map(([name, icon, href]) => {
          const title = t(`registration.nextSteps.${name}.title`);
          return (
            <View key={name} className="-mr-2 flex-row items-center">
              <View className="flex-1">
                <ListRow
                  icon={icon}
                  title={title}
                  subtitle={t(`registration.nextSteps.${name}.why`)}
                  trailing={false}
                  onPress={() => openScreen(href)}
                />
              </View>
              <IconButton
                variant="plain"
                icon="x"
                label={t('registration.nextSteps.skip', { step: title })}
                onPress={() => hideHint(name)}
              />
            </View>
          );
        })}
      </Card>
    </>
  );
}
