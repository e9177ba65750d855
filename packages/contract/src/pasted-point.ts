import type { LatLon } from './distance';

const DECIMAL = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const PAIR = String.raw`(${DECIMAL})\s*,[\s+]*(${DECIMAL})(?![\d.])`;

/** In the order of trust: a link may hold both its pin and the middle of its view. */
const LINK_FORMS = [
  String.raw`!3d(${DECIMAL})!4d(${DECIMAL})`,
  String.raw`[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`[?&](?:ll|center)=${PAIR}`,
  String.raw`[?&]cp=(${DECIMAL})~(${DECIMAL})`,
  String.raw`(?:^geo:|/@)${PAIR}`,
  String.raw`#(?:map=)?[\d.]+/(${DECIMAL})/(${DECIMAL})`,
].map((form) => new RegExp(form, 'i'));

const AMOUNT = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?${AMOUNT})(?:\s*°(?:\s*(${AMOUNT})\s*'(?:\s*(${AMOUNT})\s*")?)?)?`;
// O is west in Italian, French and Spanish.
const SIDE = '([NSEWO])';
const APART = String.raw`(?:\s*[,;]\s*|\s+)`;
const SIDES_AFTER = new RegExp(`^${ANGLE}\\s*${SIDE}?${APART}${ANGLE}\\s*${SIDE}?$`, 'i');
const SIDES_BEFORE = new RegExp(`^${SIDE}\\s*${ANGLE}${APART}${SIDE}\\s*${ANGLE}$`, 'i');

function onEarth(lat: number, lon: number): LatLon | undefined {
  const rounded = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isValid ? { lat: rounded(lat), lon: rounded(lon) } : undefined;
}

function pointInLink(link: string): LatLon | undefined {
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%7E/gi, '~');
  for (const form of LINK_FORMS) {
    const [, lat, lon] = (form.exec(plain) ?? []).map(Number);
    // `geo:0,0?q=words` is how Android says that it has no position.
    if (lat !== undefined && lon !== undefined && (lat !== 0 || lon !== 0))
      return onEarth(lat, lon);
  }
  return undefined;
}

function degreesOf([whole = '', ...parts]: (string | undefined)[], side = ''): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = [whole, ...parts].map((part = '0') =>
    Math.abs(Number(part.replace(',', '.'))),
  );
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = whole.startsWith('-') || /[SWO]/i.test(side) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function pointInDegrees(text: string): LatLon | undefined {
  const plain = text
    .replace(/^[([]|[)\]]$/g, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/−/g, '-');
  const after = SIDES_AFTER.exec(plain);
  const found = after ?? SIDES_BEFORE.exec(plain);
  if (!found) return undefined;
  const [first, second] = [found.slice(1, 5), found.slice(5, 9)].map((parts) => {
    const side = (after ? parts.pop() : parts.shift()) ?? '';
    // "12, 5" and "5 N 12 E" may be pieces of an address.
    const isAngle = /[.,]/.test(parts[0] ?? '') || plain.includes('°');
    return { degrees: isAngle ? degreesOf(parts, side) : NaN, isLongitude: /[EWO]/i.test(side) };
  });
  if (!first || !second) return undefined;
  return first.isLongitude
    ? onEarth(second.degrees, first.degrees)
    : onEarth(first.degrees, second.degrees);
}

/** The position in coordinates, a `geo:` address or a map's link. No link is followed. */
export function pastedPoint(text: string): LatLon | undefined {
  const [link] = /(?:https?:\/\/|geo:|www\.).*/is.exec(text) ?? [];
  return link ? pointInLink(link) : pointInDegrees(text.trim().replace(/\s+/g, ' '));
}
