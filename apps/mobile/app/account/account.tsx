import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppSettings } from '@/components/account/AppSettings';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { ProfileCard } from '@/components/account/ProfileCard';
import { PublicPageLinks } from '@/components/account/PublicPageLinks';
import { RecoveryCodeSheet } from '@/components/account/RecoveryCodeSheet';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { profileRead } from '@/lib/api/accounts';
import { useRead } from '@/lib/read';
import { openScreen } from '@/stores/navigation';
import { resumeWelcome, useSession, useUser } from '@/stores/session';

export function AccountPage(): ReactNode {
  const { t } = useTranslation();
  const { preferredCategories, preferredFeatures, venueId, recoveryCodeSeen } = useUser();
  // Read here too, it is made again whenever this tab comes to the front.
  useRead(profileRead);
  const hasCodeWaiting = useSession(({ recoveryCode }) => recoveryCode !== null);
  const [sheet, setSheet] = useState<'password' | 'recovery-code' | 'sign-out' | null>(null);
  const preferences = [...preferredCategories, ...preferredFeatures].map((tag) => t(`tags.${tag}`));

  return (
    <Page title={t('account.title')}>
      <ProfileCard />
      {recoveryCodeSeen === false && (
        <Notice
          kind="warning"
          icon="key"
          message={t('account.recoveryCode.missing')}
          action={{
            label: t('account.recoveryCode.get'),
            onPress: () => (hasCodeWaiting ? resumeWelcome() : setSheet('recovery-code')),
          }}
        />
      )}
      <SectionHeading icon="user" title={t('account.you')} />
      <Card padding="rows">
        <ListRow
          icon="sliders"
          title={t('account.preferences.title')}
          subtitle={preferences.join(' · ') || t('account.preferences.none')}
          onPress={() => openScreen('/preferences')}
        />
        <ListRow icon="bookmark" title={t('account.saved')} onPress={() => openScreen('/saved')} />
        <ListRow
          icon="star"
          title={t('account.myReviews')}
          onPress={() => openScreen('/my-reviews')}
        />
        <ListRow
          icon="lock"
          title={t('account.changePassword.title')}
          onPress={() => setSheet('password')}
        />
        <ListRow
          icon="key"
          title={t('account.recoveryCode.renew')}
          onPress={() => setSheet('recovery-code')}
        />
        <ListRow icon="slash" title={t('reports.blocks')} onPress={() => openScreen('/blocked')} />
        {venueId === null && (
          <ListRow
            icon="home"
            title={t('account.registerVenue')}
            subtitle={t('account.registerVenueHint')}
            onPress={() => openScreen('/register-venue')}
          />
        )}
      </Card>
      <SectionHeading icon="smartphone" title={t('account.app')} />
      <AppSettings />
      <Card padding="rows">
        <ListRow
          icon="log-out"
          title={t('account.signOut.action')}
          onPress={() => setSheet('sign-out')}
        />
        <ListRow
          danger
          icon="trash-2"
          title={t('account.deleteAccount')}
          onPress={() => openScreen('/delete-account')}
        />
      </Card>
      <PublicPageLinks />
      {sheet === 'recovery-code' && <RecoveryCodeSheet onClose={() => setSheet(null)} />}
      {sheet === 'password' && <PasswordSheet onClose={() => setSheet(null)} />}
      {sheet === 'sign-out' && <SignOutSheet onClose={() => setSheet(null)} />}
    </Page>
  );
}
