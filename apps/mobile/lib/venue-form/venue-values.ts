import type {
  Business,
  Category,
  Feature,
  Interval,
  LatLon,
  Place,
  Precision,
} from '@breakfast/contract';
import { foldText, RADIANS_PER_DEGREE } from '@breakfast/contract';
import { blankInterval, readHours } from './typed-hours';

/** The venue form as it is being filled in. A saved draft has this shape. */
export interface VenueValues {
  name: string;
  address: string;
  lat: number | null;
  lon: number | null;
  /** What the pin stands on, for as long as that is not known to be the door. */
  roughPin: Exclude<Precision, 'address'> | null;
  phone: string;
  hours: Interval[];
  categories: Category[];
  dedicated: Category[];
  features: Feature[];
  description: string;
  osmId: string | null;
}

export type VenueField = keyof VenueValues;

export const BLANK_VENUE: VenueValues = {
  name: '',
  address: '',
  lat: null,
  lon: null,
  roughPin: null,
  phone: '',
  hours: [blankInterval(1)],
  categories: [],
  dedicated: [],
  features: [],
  description: '',
  osmId: null,
};

type KnownVenue = Omit<Business, 'osmId'> & { osmId: string | null; description?: string };

/** From a registered venue, a listing or a business on the map. */
export function valuesOf(venue: KnownVenue): VenueValues {
  return {
    name: venue.name,
    address: venue.address,
    lat: venue.lat,
    lon: venue.lon,
    roughPin: null,
    phone: venue.phone ?? '',
    hours: venue.hours.length > 0 ? venue.hours : BLANK_VENUE.hours,
    categories: venue.categories,
    dedicated: venue.dedicated,
    features: venue.features,
    description: venue.description ?? '',
    osmId: venue.osmId,
  };
}

/** Whether more than a name to search for has been entered. */
export function hasDetails(values: VenueValues): boolean {
  return JSON.stringify({ ...values, name: '' }) !== JSON.stringify(BLANK_VENUE);
}

export function pinOf({ lat, lon }: VenueValues): LatLon | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** A rough pin counts as none, until it is moved or confirmed. */
export function toVenueInput({ roughPin, ...values }: VenueValues): unknown {
  return { ...values, lat: roughPin ? null : values.lat, hours: readHours(values.hours) };
}

/** Choosing a suggestion completes the address, but never drops a street or number that it lacks. */
export function withPlace(typed: string, place: Place): Partial<VenueValues> {
  const { lat, lon, label, precision } = place;
  const saysMore =
    precision === 'city' ? !foldText(label).startsWith(foldText(typed)) : /\d/.test(typed);
  return precision === 'address'
    ? { lat, lon, roughPin: null, address: label }
    : { lat, lon, roughPin: precision, address: saysMore ? typed : label };
}

const METERS_PER_DEGREE = 111_195;

export function nudged({ lat, lon }: LatLon, eastMeters: number, northMeters: number): LatLon {
  const parallel = METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return { lat: lat + northMeters / METERS_PER_DEGREE, lon: lon + eastMeters / parallel };
}
