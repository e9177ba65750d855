import { LENGTHS, type LatLon, type Place } from '@breakfast/contract';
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
  const isSearching = isSuggesting && typed.length >= 3 && typed.length <= LENGTHS.search.max;
  const found = useRead(addressRead(typed, near), { enabled: isSearching, keepPrevious: true });
  const isOnline = useIsOnline();
  const places = isSearching && found.data ? [found.data, ...found.data.alternatives] : [];
  const isCurrent = typed === field.value.trim() && !found.isPlaceholderData;

  function choose(place: Place): void {
    onSuggest(false);
    Keyboard.dismiss();
    onChoose(place);
  }

  function hint(): string | undefined {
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
          if (places[0] && isCurrent) choose(places[0]);
        }}
      />
      {places.length > 0 && (
        <Suggestions label={t('registration.place.suggestions')}>
          {places.slice(0, MOST_SUGGESTIONS).map((place) => (
            <ListRow
              key={`${place.label} ${place.lat} ${place.lon}`}
              icon={PLACE_ICONS[place.precision]}
              title={place.label}
              subtitle={
                place.precision === 'address' ? undefined : t('registration.place.approximate')
              }
              onPress={() => choose(place)}
            />
          ))}
        </Suggestions>
      )}
    </>
  );
}
