import {
  LENGTHS,
  type Business,
  type Category,
  type Feature,
  type Interval,
  type ListingKind,
} from '@breakfast/contract';
import { readPhone } from '@breakfast/contract/phone';
import { addressLabel } from '../address-label';
import { countryAt } from '../country';
import { fitText } from '../fit-text';
import { anchorOf, roundDegrees, valuesOf, type MapObject, type OsmTags } from '../map-object';
import { mainName, otherNames } from './business-names';
import { mergeTwins } from './twins';
import { loadHoursReader, type WeeklyHours } from './weekly-hours';

const BREAKFAST_ENDS_HOUR = 11;

const CATEGORY_KEYS: [Category, key: string][] = [
  ['vegan', 'diet:vegan'],
  ['gluten-free', 'diet:gluten_free'],
  ['lactose-free', 'diet:lactose_free'],
  ['organic', 'organic'],
];

const FEATURE_TAGS: [Feature, key: string, values: RegExp][] = [
  ['table-service', 'table_service', /^(yes|only)$/],
  ['outdoor-seating', 'outdoor_seating', /^(?!(no|none|unknown)$)/],
  ['wifi', 'internet_access', /^(wlan|wifi)$/],
  ['takeaway', 'takeaway', /^(yes|only)$/],
  ['pet-friendly', 'dog', /^(yes|leashed|unleashed)$/],
  ['step-free', 'wheelchair', /^(yes|designated)$/],
];

function sellsBreakfast(tags: OsmTags): boolean {
  return (
    valuesOf(tags.amenity).includes('cafe') ||
    valuesOf(tags.shop).some((shop) => shop === 'bakery' || shop === 'pastry')
  );
}

function isBar(tags: OsmTags): boolean {
  return valuesOf(tags.amenity).includes('bar');
}

function hasClosedDown(tags: OsmTags): boolean {
  return (
    ['disused', 'abandoned', 'demolished', 'closed', 'vacant'].some((key) => tags[key] === 'yes') ||
    /^\s*(closed|off)\s*("[^"]*")?\s*$/i.test(tags.opening_hours ?? '')
  );
}

function kindOf(tags: OsmTags): ListingKind {
  const shops = valuesOf(tags.shop);
  return shops.includes('pastry') ? 'pastry' : shops.includes('bakery') ? 'bakery' : 'cafe';
}

/** Hours that fit no weekly intervals, such as "18:00+; PH off", still show when the doors open. */
function opensOnlyLate(hours: Interval[], tag = ''): boolean {
  const openings =
    hours.length > 0
      ? hours.map(({ open }) => open)
      : (tag.match(/(?<![-–]\s*|\d)\d\d?:\d\d(?=\s*[-–+])|24\/7|sunrise|dawn/g) ?? []);
  const isLate = (time: string): boolean =>
    time.includes(':') && Number.parseInt(time) >= BREAKFAST_ENDS_HOUR;
  return openings.length > 0 && openings.every(isLate);
}

function addressOf(tags: OsmTags, country: string | null): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return tags['addr:full'] ?? '';
  return addressLabel(
    { street, number: tags['addr:housenumber'], town: tags['addr:city'] },
    country,
  );
}

function phoneOf(tags: OsmTags, country: string | null): string | null {
  const listed = [tags.phone, tags['contact:phone'], tags.mobile, tags['contact:mobile']];
  for (const typed of listed.flatMap((tag) => tag?.split(/[;,]/) ?? [])) {
    const phone = readPhone(typed.trim(), country);
    if (phone.ok) return phone.value;
  }
  return null;
}

function categoriesOf(tags: OsmTags, values: string[]): Category[] {
  return CATEGORY_KEYS.filter(([, key]) => values.includes(tags[key] ?? '')).map(([name]) => name);
}

function toBusiness({ osmId, tags, shape }: MapObject, hours: WeeklyHours): Business {
  const point = anchorOf(shape);
  const country = countryAt(point);
  const isRegional = valuesOf(tags.cuisine).includes('regional');
  return {
    osmId,
    name: mainName(tags),
    address: fitText(addressOf(tags, country), LENGTHS.address.max),
    lat: roundDegrees(point.lat),
    lon: roundDegrees(point.lon),
    phone: phoneOf(tags, country),
    categories: categoriesOf(tags, ['yes', 'only']).concat(isRegional ? ['regional'] : []),
    dedicated: categoriesOf(tags, ['only']),
    features: FEATURE_TAGS.filter(([, key, values]) =>
      valuesOf(tags[key]).some((value) => values.test(value)),
    ).map(([feature]) => feature),
    ...hours,
    kind: kindOf(tags),
    otherNames: otherNames(tags),
  };
}

/** Named cafés, bakeries, pastry shops and bars, with nothing that their tags do not say. */
export async function findBusinesses(objects: MapObject[]): Promise<Business[]> {
  const readHours = await loadHoursReader();
  const named = objects.filter(
    ({ tags }) => (sellsBreakfast(tags) || isBar(tags)) && mainName(tags) !== '',
  );
  const open = named.filter(({ tags }) => !hasClosedDown(tags));
  return mergeTwins(open, ({ tags }) => mainName(tags)).flatMap((object) => {
    const { tags } = object;
    const week = readHours(tags.opening_hours);
    const isNightBar = !sellsBreakfast(tags) && opensOnlyLate(week.hours, tags.opening_hours);
    return isNightBar ? [] : toBusiness(object, week);
  });
}
