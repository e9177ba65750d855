import { LENGTHS, type LatLon, type Place } from '@breakfast/contract';
import { pastedPoint } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';
import { TextField } from '@/components/shared/TextField';
import { isRefusal } from '@/lib/api/api-error';
import { addressRead } from '@/lib/api/registration';
import { useIsOnline } from '@/lib/connectivity';
import { useRead } from '@/lib/read';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { useDebounced } from '@/lib/use-debounced';
import { Suggestions } from './Suggestions';

const MOST_SUGGESTIONS = 4;
const LINK = /https?:\/\/|www\./i;
const PLACE_ICONS = { address: 'map-pin', street: 'map', place: 'flag', city: 'globe' } as const;

interface AddressFieldProps {
  form: VenueForm;
  near: LatLon | null;
  isSuggesting: boolean;
  onSuggest: (isSuggesting: boolean) => void;
  onChoose: (place: Place) => void;
}

export function AddressField({
  form,
  near,
  isSuggesting,
  onSuggest,
  onChoose,
}: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  const field = form.field('address');
  const typed = useDebounced(field.value.trim());
  const point = pastedPoint(typed);
  const isBareLink = !point && LINK.test(typed);
  const sought = point ? `${point.lat.toFixed(7)}, ${point.lon.toFixed(7)}` : typed;
  const isSearching =
    (isSuggesting || point !== undefined) &&
    !isBareLink &&
    sought.length >= 3 &&
    sought.length <= LENGTHS.search.max;
  const found = useRead(addressRead(sought, near), { enabled: isSearching, keepPrevious: true });
  const isOnline = useIsOnline();
  const isCurrent = typed === field.value.trim() && !found.isPlaceholderData;
  const answers = isSearching && found.data ? [found.data, ...found.data.alternatives] : [];
  // A pasted position needs no server, which adds only the address at it.
  const pasted: Place | undefined = point && {
    ...((isCurrent && found.data) || { label: sought, precision: 'place', country: null }),
    ...point,
  };
  const places = pasted ? [pasted] : answers;

  function choose(place: Place): void {
    onSuggest(false);
    Keyboard.dismiss();
    onChoose(place);
  }

  function noteOn({ precision }: Place): string | undefined {
    if (pasted) return t('registration.place.pastedPoint');
    return precision === 'address' ? undefined : t('registration.place.approximate');
  }

  function hint(): string | undefined {
    if (isBareLink) return t('registration.place.bareLink');
    if (!isSearching || places.length > 0) return undefined;
    if (isRefusal(found.error, 'not_found')) return t('registration.place.notFound');
    return found.error || !isOnline ? t('registration.place.noSearch') : undefined;
  }

  return (
    <>
      <TextField
        {...field}
        wraps
        label={t('registration.place.address')}
        placeholder={t('registration.place.addressExample')}
        hint={hint()}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={(text) => {
          onSuggest(true);
          field.onChangeText(text);
        }}
        onSubmitEditing={() => {
          if (places[0] && isCurrent && !found.data?.ambiguous) choose(places[0]);
        }}
      />
      {places.length > 0 && (
        <Suggestions label={t('registration.place.suggestions')}>
          {places.slice(0, MOST_SUGGESTIONS).map((place) => (
            <ListRow
              key={`${place.label} ${place.lat} ${place.lon}`}
              icon={PLACE_ICONS[place.precision]}
              title={place.label}
              subtitle={noteOn(place)}
              onPress={() => choose(place)}
            />
          ))}
        </Suggestions>
      )}
    </>
  );
}
