import type { Walk } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { walkTimeText } from '@/lib/discover/wording';
import { failureText } from '@/lib/i18n/failure-text';
import { distanceText } from '@/lib/numbers';
import { locate, type PositionStatus } from '@/stores/position';
import type { WalkState } from './use-walk';

/** A shorter stretch is the way across a pavement or a forecourt. */
const NOTABLE_OFF_PATH_METERS = 50;

function WalkLength({ minutes, meters, offPath }: Walk): ReactNode {
  const { t } = useTranslation();
  const time = walkTimeText(minutes);
  useAnnouncement(time);
  return (
    <View role="status">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="title">{time}</AppText>
        <AppText variant="strong" tone="muted">
          {distanceText(meters / 1000)}
        </AppText>
      </View>
      {(['start', 'end'] as const)
        .filter((end) => offPath[end] > NOTABLE_OFF_PATH_METERS)
        .map((end) => (
          <AppText key={end} variant="caption" tone="muted">
            {t(`venue.directions.offPath.${end}`, { distance: distanceText(offPath[end] / 1000) })}
          </AppText>
        ))}
    </View>
  );
}

function NoPosition({ status }: { status: PositionStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'locating')
    return <Notice icon="loader" message={t('venue.directions.locating')} />;
  const message = t('venue.directions.noPosition');
  if (status === 'blocked' && Platform.OS === 'web') {
    return <Notice kind="warning" message={`${message} ${t('venue.directions.allowInBrowser')}`} />;
  }
  const action =
    status === 'blocked'
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('venue.directions.locate'), onPress: locate };
  return <Notice kind="warning" message={message} action={action} />;
}

interface WalkStatusProps {
  state: WalkState;
  positionStatus: PositionStatus;
}

/** How long the walk is, or why there is none. */
export function WalkStatus({ state, positionStatus }: WalkStatusProps): ReactNode {
  const { t } = useTranslation();
  switch (state.kind) {
    case 'found':
      return <WalkLength {...state.walk} />;
    case 'noPosition':
      return <NoPosition status={positionStatus} />;
    case 'searching':
      return <Notice icon="loader" message={t('venue.directions.searching')} />;
    case 'failed':
      return (
        <Notice
          kind="error"
          message={failureText(state.error)}
          action={{ label: t('common.retry'), onPress: state.retry }}
        />
      );
    default:
      return <Notice kind="warning" message={t(`venue.directions.${state.kind}`)} />;
  }
}
