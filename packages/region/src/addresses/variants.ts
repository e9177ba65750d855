// Ways to write a street's name that its letters do not tell: "Fifth Avenue" and "5th Avenue".
import { remembered } from '../arrays';
import { romanNumeral } from './words';

const listed = (words: string): string[] => words.split(/\s+/);

/** From 1 up, folded. Streets are named after dates, or in English counted. */
const NUMBER_WORDS: Record<string, string[]> = {
  en: listed(`first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
    thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`),
  es: listed(`primero dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
    dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro
    veinticinco veintiseis veintisiete veintiocho veintinueve treinta`),
  fr: listed(`premier deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze
    seize dix-sept dix-huit dix-neuf vingt`).map((word) => word.replace('-', ' ')),
  it: listed(`primo due tre quattro cinque sei sette otto nove dieci undici dodici tredici quattordici
    quindici sedici diciassette diciotto diciannove venti ventuno ventidue ventitre ventiquattro
    venticinque ventisei ventisette ventotto ventinove trenta trentuno`),
};

const COMPASS_POINT = /\b(north|south) ?(east|west)\b/g;

function digitForms(number: number, language: string): string[] {
  if (language === 'it') return [`${number}`, romanNumeral(number).toLowerCase()];
  if (language !== 'en') return [`${number}`];
  const isTeen = Math.floor(number / 10) % 10 === 1;
  const ending = (!isTeen && ['', 'st', 'nd', 'rd'][number % 10]) || 'th';
  return [`${number}`, `${number} ${ending}`];
}

const numberPatterns = new Map<string, RegExp>();

function numberVariants(spelling: string, language: string): string[] {
  const words = NUMBER_WORDS[language];
  if (!words) return [];
  const ending = language === 'en' ? '(?: (?:st|nd|rd|th))?' : '';
  // The longest first, or "dix huit" would be read as "dix".
  const pattern = remembered(
    numberPatterns,
    language,
    () => new RegExp(`\\b(?:\\d{1,3}${ending}|${words.toReversed().join('|')})\\b`),
  );
  const [written] = pattern.exec(spelling) ?? [];
  if (written === undefined) return [];
  const number = words.indexOf(written) + 1 || Number.parseInt(written);
  const forms = [...digitForms(number, language), words[number - 1] ?? ''];
  return forms.filter((form) => form !== '').map((form) => spelling.replace(pattern, form));
}

function compassVariants(spelling: string): string[] {
  return ['', ' '].map((gap) =>
    spelling.replace(
      COMPASS_POINT,
      (_, first: string, second: string) => first[0] + gap + second[0],
    ),
  );
}

/** The spellings, and after them what they become in the country's language. */
export function withVariants(spellings: string[], language: string): string[] {
  const variants = spellings.flatMap((spelling) => [
    ...numberVariants(spelling, language),
    ...compassVariants(spelling),
  ]);
  return [...new Set([...spellings, ...variants])];
}
