import { openURL } from 'expo-linking';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { Page } from '@/components/shared/Page';
import { SectionHeading } from '@/components/shared/SectionHeading';

const SECTIONS = [
  {
    topic: 'data',
    icon: 'map',
    sources: [
      { name: 'OpenStreetMap', terms: 'osm', url: 'https://www.openstreetmap.org/copyright' },
      { name: 'GeoNames', terms: 'geonames', url: 'https://www.geonames.org' },
      { name: 'Natural Earth', terms: 'naturalEarth', url: 'https://www.naturalearthdata.com' },
    ],
  },
  {
    topic: 'type',
    icon: 'type',
    sources: [
      { name: 'Epilogue', terms: 'font', url: 'https://fonts.google.com/specimen/Epilogue' },
      {
        name: 'Be Vietnam Pro',
        terms: 'font',
        url: 'https://fonts.google.com/specimen/Be+Vietnam+Pro',
      },
      { name: 'Noto Sans', terms: 'font', url: 'https://fonts.google.com/noto/specimen/Noto+Sans' },
      { name: 'Feather', terms: 'feather', url: 'https://feathericons.com' },
    ],
  },
] as const;

export function CreditsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('account.credits.title')} backTo="/account">
      {SECTIONS.map(({ topic, icon, sources }) => (
        <Fragment key={topic}>
          <SectionHeading icon={icon} title={t(`account.credits.${topic}`)} />
          <Card padding="rows">
            {sources.map(({ name, terms, url }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={t(`account.credits.${terms}`)}
                trailing={<Icon name="external-link" size={16} tone="muted" />}
                onPress={() => openURL(url)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Page>
  );
}
