import { isolateText } from '@breakfast/contract';
import type { FormatterModule } from 'i18next';

// Scripts that run from right to left, and the characters that steer a line's direction.
const REORDERS =
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

// A sentence takes its direction from its first letter, which may be a name's.
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Writes each value of a sentence: a count with its separators, and a name so that it reorders nothing. */
export const valueFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, language, options) => {
    if (typeof value === 'string' && REORDERS.test(value)) {
      return LEFT_TO_RIGHT_MARK + isolateText(value);
    }
    const isLargeCount = options?.interpolationkey === 'count' && value >= 1000;
    return isLargeCount ? value.toLocaleString(language) : value;
  },
};
