const WEEKDAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';

// A comma after a time or a state begins a further rule, unless another time follows it.
const SEPARATOR = /(\s*;\s*|(?<=\d:\d\d|off|closed)\s*,\s*(?=[A-Za-z]))/i;
const END_OF_DAYS = /\s*(?=\b\d\d?:\d\d|\b(?:off|closed|open|unknown)\b|"|$)/i;
const HOLIDAY_IN_LIST = new RegExp(
  `(?<=${WEEKDAY})\\s*,\\s*[PS]H\\b|\\b[PS]H\\s*,\\s*(?=${WEEKDAY})`,
  'gi',
);
const HOLIDAYS = /^[PS]H\b/i;
const DATES = new RegExp(`\\b(?:${MONTH}|easter)`, 'i');

export interface SplitTag {
  /** The tag without what it says of holidays and dates. */
  weekly: string;
  /** What it says of each of them, such as `off` or `08:00-12:00`. */
  exceptions: string[];
}

/** Parts an `opening_hours` tag's ordinary week from its exceptions. A season is no exception. */
export function splitDatedRules(tag: string, isBrief: (dates: string) => boolean): SplitTag {
  const pieces = tag.trim().split(SEPARATOR);
  const split: SplitTag = { weekly: '', exceptions: [] };
  for (let at = 0; at < pieces.length; at += 2) {
    const rule = pieces[at] ?? '';
    const days = rule.slice(0, rule.search(END_OF_DAYS));
    const times = rule.slice(days.length);
    const otherDays = days.replace(HOLIDAY_IN_LIST, '');
    const isException = HOLIDAYS.test(otherDays) || (DATES.test(days) && isBrief(otherDays));
    if (isException || otherDays !== days) split.exceptions.push(times.trim());
    if (isException || rule === '') continue;
    split.weekly += `${split.weekly && pieces[at - 1]}${otherDays}${times}`;
  }
  return split;
}
