import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBalances } from '@/components/discover/use-balances';
import { BlankState } from '@/components/shared/BlankState';
import { FindVenueButton } from '@/components/shared/FindVenueButton';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { MyPlaceRow } from '@/components/venue/MyPlaceRow';
import { myPlacesRead } from '@/lib/api/discovery';
import { useRead } from '@/lib/read';

const LISTS = [
  { list: 'saved', icon: 'bookmark' },
  { list: 'followed', icon: 'bell' },
] as const;

export function SavedPage(): ReactNode {
  const { t } = useTranslation();
  const read = useRead(myPlacesRead);
  const balances = useBalances();
  return (
    <Page title={t('venue.saved.title')} backTo="/discover">
      <ReadBoundary
        read={read}
        isEmpty={({ saved, followed }) => saved.length + followed.length === 0}
        empty={
          <BlankState icon="bookmark" title={t('venue.saved.none')} message={t('venue.saved.hint')}>
            <FindVenueButton />
          </BlankState>
        }
      >
        {(places) =>
          LISTS.filter(({ list }) => places[list].length > 0).map(({ list, icon }) => (
            <View
              key={list}
              role="group"
              aria-label={t(`venue.saved.lists.${list}`)}
              className="gap-2.5"
            >
              <SectionHeading icon={icon} title={t(`venue.saved.lists.${list}`)} />
              {places[list].map((place) => (
                <MyPlaceRow
                  key={place.id}
                  place={place}
                  list={list}
                  points={balances.get(place.id)}
                />
              ))}
            </View>
          ))
        }
      </ReadBoundary>
    </Page>
  );
}
