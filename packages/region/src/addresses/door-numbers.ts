import { leastBy } from '../arrays';
import { numberOf, type AddressBook, type HouseNumber } from './address-book';
import type { Site } from './site-table';

const RANGE = /^(\d+) ?[-–] ?(\d+)$/;
/** Two numbers further apart are a house and a flat in it. */
const MAX_RANGE = 12;

/** "012 bis" is "12 b". */
function plainForm(key: string): string {
  return key.replace(/^0+(?=\d)/, '').replace(/ (b)is$| (t)er$/, ' $1$2');
}

function isInRange(typed: string, { key, label }: HouseNumber): boolean {
  if (/^\d+ \d+$/.test(key) && key.split(' ').includes(typed)) return true;
  const [first = NaN, last = NaN] = RANGE.exec(label)?.slice(1).map(Number) ?? [];
  const number = Number(typed);
  return last - first <= MAX_RANGE && number > first && number < last && (number - first) % 2 === 0;
}

/** With `towns`, which are positions in the site's, only the doors in one of them. */
export function doorsOf(
  { firstDoor, endDoor }: Site,
  book: AddressBook,
  towns?: number[],
): number[] {
  const doors: number[] = [];
  for (let door = firstDoor; door < endDoor; door++) {
    if (!towns || towns.includes(book.doorTowns[door] as number)) doors.push(door);
  }
  return doors;
}

/** The doors with that number, or else those whose number is written otherwise or spans it. */
export function findDoors(
  all: number[],
  typed: string,
  book: AddressBook,
): { doors: number[]; isExact: boolean } {
  const exact = all.filter((door) => numberOf(door, book).key === typed);
  if (exact.length > 0) return { doors: exact, isExact: true };
  const plain = plainForm(typed);
  const [first, last] = plain.split(' ').map(Number);
  const span = Number(last) - Number(first);
  // Premises that take up 12-14 may be mapped as 12.
  const single = span > 0 && span <= MAX_RANGE ? String(first) : plain;
  const doors = all.filter((door) => {
    const number = numberOf(door, book);
    if (!number.key.includes(' ')) return number.key === single;
    return plainForm(number.key) === plain || isInRange(plain, number);
  });
  return { doors, isExact: false };
}

/** An unknown number is probably beside the closest known one, and a street can be miles long. */
export function closestDoor(doors: number[], typed: string, book: AddressBook): number | undefined {
  const number = Number.parseInt(typed);
  if (Number.isNaN(number)) return undefined;
  return leastBy(doors, (door) => {
    const gap = Math.abs(Number.parseInt(numberOf(door, book).key) - number);
    const isOtherSide = gap % 2 === 1;
    return isOtherSide ? gap + 10 : gap;
  });
}
