import { foldText, type ProductInput } from '@breakfast/contract';

const BULLET = /^(?:[-–—*•·▪●]+\s*|\d{1,3}[.)]\s+)/;
const CURRENCY = String.raw`(?:[€$£]|eur(?:o)?\b|chf\b)`;
// "7 cereali" and "Farina 00" are names, so a price has a currency or two decimals.
const PRICE = new RegExp(
  String.raw`(?:${CURRENCY}\s?\d{1,4}(?:[.,]\d\d?)?|\b\d{1,4}(?:[.,]\d\d?)?\s?${CURRENCY}|\b\d{1,4}[.,]\d\d)$`,
  'i',
);
const SEPARATOR = /\t|\s[-–—|]\s|:\s/;
const LEADER = ' \t.…_-–—:|,';

/** Takes off the dots and dashes that lead from a name to its price. */
function withoutLeader(text: string): string {
  let end = text.length;
  while (end > 0 && LEADER.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

function productOn(line: string): Pick<ProductInput, 'name' | 'description'> {
  const price = PRICE.exec(line)?.[0] ?? '';
  const words = price ? withoutLeader(line.slice(0, -price.length)) : line;
  const [name = '', ...details] = words.split(SEPARATOR).map((part) => part.trim());
  return { name, description: [...details, price].filter(Boolean).join(' · ') };
}

/** A product for each line of a pasted menu. Headings and lines with no name are left out. */
export function readMenu(text: string): ProductInput[] {
  return text
    .split(/[\r\n\u2028]+/)
    .map((line) => line.trim().replace(BULLET, ''))
    .filter((line) => !line.endsWith(':'))
    .map(productOn)
    .filter(({ name }) => foldText(name) !== '');
}

/** Without those that the venue has, or that came earlier, so that a second paste adds nothing twice. */
export function newProducts(menu: ProductInput[], existing: { name: string }[]): ProductInput[] {
  const seen = new Set(existing.map(({ name }) => foldText(name)));
  return menu.filter(({ name }) => !seen.has(foldText(name)) && seen.add(foldText(name)));
}
