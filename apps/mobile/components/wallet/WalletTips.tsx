import type { Transaction } from '@breakfast/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { homeScreenPrompt, phoneBrowser } from '@/lib/phone-browser';
import { useIsRestored } from '@/stores/saved-store';
import { resumeWelcome, useSession } from '@/stores/session';
import { useHomeScreenTip } from '@/stores/wallet-tips';
import { FollowOffer } from './FollowOffer';
import { Tip } from './Tip';

function WelcomeTip(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tip icon="shield" title={t('points.tips.welcome')} message={t('points.tips.welcomeHint')}>
      <Button compact label={t('points.tips.welcomeAction')} onPress={resumeWelcome} />
    </Tip>
  );
}

/** Safari clears a site's storage after a week unused, but not that of one on the home screen. */
function HomeScreenTip({ browser }: { browser: 'ios' | 'android' }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isShown, setShown] = useState(!useHomeScreenTip.getState().wasShown);
  const prompt = homeScreenPrompt();
  useEffect(() => {
    if (isFocused) useHomeScreenTip.setState({ wasShown: true });
  }, [isFocused]);

  if (!isShown) return null;
  return (
    <Tip
      icon="smartphone"
      title={t('points.tips.home')}
      message={t(`points.tips.homeHint.${prompt ? 'prompt' : browser}`)}
      onDismiss={() => setShown(false)}
    >
      {prompt && (
        <Button
          compact
          variant="tonal"
          label={t('points.tips.homeAction')}
          onPress={() => {
            setShown(false);
            // The browser refuses a prompt that has been used or has lapsed.
            prompt().catch(() => undefined);
          }}
        />
      )}
    </Tip>
  );
}

/** What comes after the first points: the rest of signing up, the home screen, and Follow. */
export function WalletTips({ transactions }: { transactions: Transaction[] }): ReactNode {
  const needsWelcome = useSession(
    ({ recoveryCode, needsPreferences }) => recoveryCode !== null || needsPreferences,
  );
  const browser = useIsRestored(useHomeScreenTip) && transactions.length > 0 && phoneBrowser();
  const awarded = transactions.find(({ type }) => type === 'award');
  return (
    <>
      {needsWelcome ? <WelcomeTip /> : browser && <HomeScreenTip browser={browser} />}
      {awarded && <FollowOffer venueId={awarded.venueId} />}
    </>
  );
}
