import { CATEGORIES, FEATURES, type Category, type Feature } from '@breakfast/contract';
import { t } from 'i18next';
import { readHours, weekLines } from './typed-hours';
import { withCategories, type VenueField, type VenueValues } from './venue-values';

/** Something in the venue form that changes as a whole, so that two devices' edits can be merged. */
export interface VenuePart {
  label: () => string;
  /** Its value, for the owner to read. */
  text: (values: VenueValues) => string;
  isSame: (one: VenueValues, other: VenueValues) => boolean;
  /** The changes that give `into` the value that `from` has. */
  take: (from: VenueValues, into: VenueValues) => Partial<VenueValues>;
}

type PartName = 'name' | 'place' | 'phone' | 'hours' | 'description' | 'claim' | PrivateField;
type PrivateField = 'contactName' | 'businessNumber';

function fieldsPart(
  name: PartName,
  fields: VenueField[],
  text: VenuePart['text'],
  isSame: VenuePart['isSame'] = (one, other) => text(one) === text(other),
): VenuePart {
  return {
    label: () => t(`registration.parts.${name}`),
    text: (values) => text(values) || t('registration.hours.unset'),
    isSame,
    take: (from) => Object.fromEntries(fields.map((field) => [field, from[field]])),
  };
}

function textPart(name: 'name' | 'description' | PrivateField): VenuePart {
  return fieldsPart(name, [name], (values) => values[name].trim());
}

/** The server stores a number with its country's prefix, which the owner need not type. */
function isSamePhone(one: VenueValues, other: VenueValues): boolean {
  const [stored = '', typed = ''] = [one.phone, other.phone].sort((a) =>
    a.startsWith('+') ? -1 : 1,
  );
  const digits = typed.replace(/\D/g, '').replace(/^0+/, '');
  return (
    stored === typed || (digits.length > 5 && /^\+\d+$/.test(stored) && stored.endsWith(digits))
  );
}

function copyTag<Name>(tag: Name, from: Name[], into: Name[]): Name[] {
  return [...into.filter((each) => each !== tag), ...from.filter((each) => each === tag)];
}

function tagPart(
  tag: Category | Feature,
  level: (values: VenueValues) => 'no' | 'yes' | 'only',
  take: VenuePart['take'],
): VenuePart {
  return {
    label: () => t(`tags.${tag}`),
    text: (values) => t(`registration.parts.${level(values)}`),
    isSame: (one, other) => level(one) === level(other),
    take,
  };
}

function categoryPart(tag: Category): VenuePart {
  return tagPart(
    tag,
    ({ categories, dedicated }) =>
      dedicated.includes(tag) ? 'only' : categories.includes(tag) ? 'yes' : 'no',
    (from, into) => ({
      categories: copyTag(tag, from.categories, into.categories),
      dedicated: copyTag(tag, from.dedicated, into.dedicated),
    }),
  );
}

function featurePart(tag: Feature): VenuePart {
  return tagPart(
    tag,
    ({ features }) => (features.includes(tag) ? 'yes' : 'no'),
    (from, into) => ({ features: copyTag(tag, from.features, into.features) }),
  );
}

const PARTS: VenuePart[] = [
  textPart('name'),
  fieldsPart(
    'place',
    ['address', 'lat', 'lon', 'roughPin', 'pinnedAddress'],
    ({ address, lat, lon }) => `${address.trim()} (${lat?.toFixed(6)}, ${lon?.toFixed(6)})`,
  ),
  fieldsPart('phone', ['phone'], ({ phone }) => phone.trim(), isSamePhone),
  fieldsPart('hours', ['hours'], ({ hours }) => weekLines(readHours(hours), ' ').join('\n')),
  ...CATEGORIES.map(categoryPart),
  ...FEATURES.map(featurePart),
  textPart('description'),
  fieldsPart(
    'claim',
    ['osmId', 'claim', 'claimedAs'],
    ({ claim, osmId }) => (claim ? `${claim.name}, ${claim.address}` : (osmId ?? '')),
    (one, other) => one.osmId === other.osmId,
  ),
  textPart('contactName'),
  textPart('businessNumber'),
];

export function isSameVenue(one: VenueValues, other: VenueValues): boolean {
  return PARTS.every((part) => part.isSame(one, other));
}

export function withParts(into: VenueValues, from: VenueValues, parts: VenuePart[]): VenueValues {
  const values = parts.reduce((built, part) => ({ ...built, ...part.take(from, built) }), into);
  return { ...values, ...withCategories(values, values.categories) };
}

/** Work on a venue's profile that the server does not have yet. */
export interface VenueEdit {
  /** The profile that the work started from. */
  base: VenueValues;
  values: VenueValues;
  /** What a save that got no answer carried. */
  sent: VenueValues | null;
}

interface Merge {
  /** The stored profile with the owner's own changes on top. */
  values: VenueValues;
  /** What another device has changed, and the form did not show. */
  changedElsewhere: VenuePart[];
}

export function mergeEdit({ base, values, sent }: VenueEdit, stored: VenueValues): Merge {
  const differing = PARTS.filter((part) => !part.isSame(values, stored));
  // A save that arrived unanswered is where later typing started from, and is nobody else's change.
  const isAsLeft = (part: VenuePart): boolean =>
    part.isSame(stored, base) || (sent !== null && part.isSame(stored, sent));
  const typed = differing.filter((part) => isAsLeft(part) || !part.isSame(values, base));
  return {
    values: { ...withParts(stored, values, typed), claimedAs: values.claimedAs },
    changedElsewhere: differing.filter((part) => !isAsLeft(part)),
  };
}
