import {
  claimDoubts,
  foldText,
  RADIANS_PER_DEGREE,
  type Business,
  type Category,
  type Claim,
  type Feature,
  type Hold,
  type Interval,
  type LatLon,
  type ListingDetails,
  type Place,
  type Precision,
  type Venue,
} from '@breakfast/contract';
import { pastedPoint } from '@breakfast/contract/schemas';
import { blankInterval, readHours } from './typed-hours';

/** The venue form as it is being filled in. A saved draft has this shape. */
export interface VenueValues {
  name: string;
  address: string;
  lat: number | null;
  lon: number | null;
  /** What the pin stands on, for as long as that is not known to be the door. */
  roughPin: Exclude<Precision, 'address'> | null;
  /** The address as it read when the pin was last placed or confirmed. */
  pinnedAddress: string;
  phone: string;
  hours: Interval[];
  categories: Category[];
  dedicated: Category[];
  features: Feature[];
  description: string;
  osmId: string | null;
  /** The bar that `osmId` stands for. A draft of 1.0.0 has the id alone. */
  claim: Claim | null;
  /** The name and the pin with which the owner last stood by the claim. */
  claimedAs: (LatLon & { name: string }) | null;
  contactName: string;
  businessNumber: string;
}

export type VenueField = keyof VenueValues;

export const NO_CLAIM = { osmId: null, claim: null, claimedAs: null };

export const BLANK_VENUE: VenueValues = {
  name: '',
  address: '',
  lat: null,
  lon: null,
  roughPin: null,
  pinnedAddress: '',
  phone: '',
  hours: [blankInterval(1)],
  categories: [],
  dedicated: [],
  features: [],
  description: '',
  ...NO_CLAIM,
  contactName: '',
  businessNumber: '',
};

/** What a registered venue, a listing and a business on the map have in common. */
type Profile = Omit<Business, 'osmId' | keyof ListingDetails>;

function profileOf(bar: Profile): VenueValues {
  const { name, address, lat, lon, categories, dedicated, features } = bar;
  return {
    ...BLANK_VENUE,
    ...{ name, address, lat, lon, categories, dedicated, features },
    pinnedAddress: address,
    phone: bar.phone ?? '',
    hours: bar.hours.length > 0 ? bar.hours : BLANK_VENUE.hours,
  };
}

export function valuesOfVenue(venue: Venue): VenueValues {
  return {
    ...profileOf(venue),
    description: venue.description,
    osmId: venue.osmId,
    claim: venue.claim ?? null,
    claimedAs: { name: venue.name, lat: venue.lat, lon: venue.lon },
    contactName: venue.contactName ?? '',
    businessNumber: venue.businessNumber ?? '',
  };
}

export type MappedBar = Profile & Partial<Hold> & { osmId: string };

export function claimTo(bar: MappedBar): Pick<VenueValues, keyof typeof NO_CLAIM> {
  const { osmId, name, address, lat, lon, taken = false, venueId = null } = bar;
  return { osmId, claim: { osmId, name, address, lat, lon, taken, venueId }, claimedAs: null };
}

/** A new form that claims a bar from the map, and starts from what the map knows of it. */
export function valuesOfBar(bar: MappedBar): VenueValues {
  return { ...profileOf(bar), ...claimTo(bar) };
}

/** Whether more than a name to search for has been entered. */
export function hasDetails(values: VenueValues): boolean {
  return (Object.keys(BLANK_VENUE) as VenueField[]).some(
    (name) => name !== 'name' && JSON.stringify(values[name]) !== JSON.stringify(BLANK_VENUE[name]),
  );
}

export function pinOf({ lat, lon }: VenueValues): LatLon | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export type PinDoubt = NonNullable<VenueValues['roughPin']> | 'newAddress' | 'pasted';

/** Why the pin may not be on the door that the address names. */
export function pinDoubt(values: VenueValues): PinDoubt | null {
  if (pastedPoint(values.address)) return 'pasted';
  if (!pinOf(values)) return null;
  const isNew = foldText(values.address) !== foldText(values.pinnedAddress);
  return values.roughPin ?? (isNew && values.address.trim() !== '' ? 'newAddress' : null);
}

/** The owner's word that this point is the door of the address as it reads now. */
export function withDoorAt({ address }: VenueValues, { lat, lon }: LatLon): Partial<VenueValues> {
  return { lat, lon, roughPin: null, pinnedAddress: address };
}

/** What speaks against the claim, and has changed since the owner last stood by it. */
export function openClaimDoubts(values: VenueValues): ReturnType<typeof claimDoubts> {
  const { name, claim, claimedAs } = values;
  const pin = pinOf(values);
  if (!claim || !pin || name.trim() === '') return [];
  const venue = { name, ...pin };
  return claimDoubts(venue, claim).filter(
    (doubt) => !claimedAs || claimDoubts(venue, claimedAs).includes(doubt),
  );
}

/** A doubtful pin counts as none, and `claim` is present only while it needs an answer. */
export function toVenueInput(values: VenueValues): unknown {
  return {
    ...values,
    lat: pinDoubt(values) ? null : values.lat,
    hours: readHours(values.hours),
    claim: openClaimDoubts(values).length > 0 ? values.claim : undefined,
  };
}

/** "100%" and "gluten kept apart" hold only with their category. */
export function withCategories(
  { dedicated, features }: VenueValues,
  categories: Category[],
): Pick<VenueValues, 'categories' | 'dedicated' | 'features'> {
  return {
    categories,
    dedicated: dedicated.filter((category) => categories.includes(category)),
    features: features.filter(
      (feature) => feature !== 'gluten-kept-apart' || categories.includes('gluten-free'),
    ),
  };
}

const CARE_OF = /\bc\/o\s[^,]+/i;

function addressFrom(typed: string, { label, precision }: Place): string {
  if (pastedPoint(typed)) return precision === 'address' ? label : '';
  const saysMore =
    precision === 'city' ? !foldText(label).startsWith(foldText(typed)) : /\d/.test(typed);
  if (precision !== 'address' && saysMore) return typed;
  const [careOf] = CARE_OF.exec(typed) ?? [];
  // Without a comma, nothing tells where the name ends and the street begins.
  if (careOf && !typed.includes(',')) return typed;
  return careOf ? label.replace(/,|$/, (end) => ` ${careOf.trim()}${end}`) : label;
}

/** Choosing a suggestion completes the address, but never drops a street, number or c/o that it lacks. */
export function withPlace(typed: string, place: Place): Partial<VenueValues> {
  const { lat, lon, precision } = place;
  const address = addressFrom(typed, place);
  const isDoor = precision === 'address' || pastedPoint(typed) !== undefined;
  return { lat, lon, address, pinnedAddress: address, roughPin: isDoor ? null : precision };
}

const METERS_PER_DEGREE = 111_195;

export function nudged({ lat, lon }: LatLon, eastMeters: number, northMeters: number): LatLon {
  const parallel = METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return { lat: lat + northMeters / METERS_PER_DEGREE, lon: lon + eastMeters / parallel };
}
