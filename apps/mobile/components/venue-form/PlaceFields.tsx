import { foldText, type LatLon, type Place, type Precision } from '@breakfast/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FieldError } from '@/components/shared/FieldError';
import { Notice } from '@/components/shared/Notice';
import { TextField } from '@/components/shared/TextField';
import { useStableCallback } from '@/lib/use-stable-callback';
import { doorPosition, type DoorFix } from '@/lib/venue-form/door-position';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { pinDoubt, pinOf, withDoorAt, withPlace } from '@/lib/venue-form/venue-values';
import { AddressField } from './AddressField';
import { PinMap, type MapTarget } from './PinMap';

const ZOOMS: Record<Precision, number> = { address: 17, street: 16, place: 15, city: 13 };

/** Says what is still wrong with the pin. */
function PinNotice({ form }: { form: VenueForm }): ReactNode {
  const { t } = useTranslation();
  const pin = pinOf(form.values);
  const doubt = pinDoubt(form.values);
  const isRefused = Boolean(form.errors.lat ?? form.errors.lon);
  if (doubt === 'pasted' || !pin) {
    const reason = doubt === 'pasted' ? 'doubt.pasted' : 'pinMissing';
    return isRefused && <FieldError message={t(`registration.place.${reason}`)} />;
  }
  if (!doubt) return null;
  return (
    <>
      <Notice
        kind="warning"
        message={t(`registration.place.doubt.${doubt}`)}
        action={{
          label: t('registration.place.pinIsRight'),
          onPress: () => form.change(withDoorAt(form.values, pin)),
        }}
      />
      {isRefused && <FieldError message={t('registration.place.pinUnsettled')} />}
    </>
  );
}

/** Offers the map's address for the pin, when the typed one says something else. */
function AddressAtPin({ form, onUse }: { form: VenueForm; onUse: () => void }): ReactNode {
  const { t } = useTranslation();
  const { placeAtPin: place, values } = form;
  if (!place || values.roughPin || place.precision === 'city') return null;
  const typedWords = foldText(values.address).split(' ');
  const [streetAndNumber = ''] = place.label.split(',');
  const words = foldText(streetAndNumber).split(' ');
  if (words.every((word) => typedWords.includes(word))) return null;
  return (
    <Notice
      icon="map-pin"
      message={t('registration.place.atPin', { label: place.label })}
      action={{
        label: t('registration.place.useAddress'),
        onPress: () => {
          form.change({ address: place.label, pinnedAddress: place.label });
          onUse();
        },
      }}
    />
  );
}

export function PlaceFields({ form }: { form: VenueForm }): ReactNode {
  const { t } = useTranslation();
  const pin = pinOf(form.values);
  const [target, setTarget] = useState<MapTarget | null>(
    pin && { center: pin, zoom: ZOOMS[form.values.roughPin ?? 'address'], turn: 0 },
  );
  const [isSuggesting, setSuggesting] = useState(pin === null);
  const [locating, setLocating] = useState<'no' | 'now' | 'failed'>('no');

  // A position can take seconds. It must not move a pin that was placed, or left behind, meanwhile.
  const turn = useRef(0);
  useEffect(() => () => void turn.current++, [pin?.lat, pin?.lon]);

  function look({ lat, lon }: LatLon, precision: Precision): void {
    setTarget((last) => ({
      center: { lat, lon },
      zoom: ZOOMS[precision],
      turn: (last?.turn ?? 0) + 1,
    }));
  }

  // The pin also moves from outside the map: to a claimed bar, or as another device saved it.
  const [placed, setPlaced] = useState(pin);
  if (pin && (pin.lat !== placed?.lat || pin.lon !== placed.lon)) {
    setPlaced(pin);
    look(pin, form.values.roughPin ?? 'address');
  }

  function choose(place: Place): void {
    form.change(withPlace(form.values.address, place));
    look(place, place.precision);
  }

  function move(point: LatLon): void {
    form.change(withDoorAt(form.values, point));
    setPlaced(point);
    if (!pin) look(point, 'street');
  }

  // The address may have been typed while the position was awaited.
  const placePin = useStableCallback(({ point, isExact }: DoorFix) =>
    form.change({ ...withDoorAt(form.values, point), roughPin: isExact ? null : 'place' }),
  );

  async function pinMyPosition(): Promise<void> {
    setLocating('now');
    const askedIn = turn.current;
    const fix = await doorPosition();
    const isWanted = askedIn === turn.current;
    setLocating(isWanted && !fix ? 'failed' : 'no');
    if (!isWanted || !fix) return;
    setSuggesting(false);
    placePin(fix);
    look(fix.point, fix.isExact ? 'address' : 'place');
  }

  return (
    <>
      <Card className="gap-3">
        <AddressField
          form={form}
          near={target?.center ?? null}
          isSuggesting={isSuggesting}
          onSuggest={setSuggesting}
          onChoose={choose}
        />
        <Button
          compact
          variant="tonal"
          icon="navigation"
          label={t('registration.place.usePosition')}
          loading={locating === 'now'}
          onPress={() => void pinMyPosition()}
        />
        {locating === 'failed' && (
          <Notice kind="warning" message={t('registration.place.noPosition')} />
        )}
        <PinNotice form={form} />
        <PinMap pin={pin} target={target} onMove={move} />
        <AddressAtPin form={form} onUse={() => setSuggesting(false)} />
      </Card>
      <Card>
        <TextField
          {...form.field('phone')}
          label={t('registration.place.phone')}
          inputMode="tel"
          autoComplete="off"
        />
      </Card>
    </>
  );
}
