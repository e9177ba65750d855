import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppSettings } from '@/components/account/AppSettings';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Page } from '@/components/shared/Page';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { openScreen } from '@/stores/navigation';
import { useUser } from '@/stores/session';

export function AccountPage(): ReactNode {
  const { t } = useTranslation();
  const { preferredCategories, preferredFeatures, venueId } = useUser();
  const [sheet, setSheet] = useState<'password' | 'sign-out' | null>(null);
  const preferences = [...preferredCategories, ...preferredFeatures].map((tag) => t(`tags.${tag}`));

  return (
    <Page title={t('account.title')}>
      <ProfileCard />
      <SectionHeading icon="user" title={t('account.you')} />
      <Card padding="rows">
        <ListRow
          icon="sliders"
          title={t('account.preferences.title')}
          subtitle={preferences.join(' · ') || t('account.preferences.none')}
          onPress={() => openScreen('/preferences')}
        />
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
      {sheet === 'password' && <PasswordSheet onClose={() => setSheet(null)} />}
      {sheet === 'sign-out' && <SignOutSheet onClose={() => setSheet(null)} />}
    </Page>
  );
}
