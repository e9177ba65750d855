import { clockText } from '@breakfast/contract';
import { hoursSchema } from '@breakfast/contract/schemas';
import {
  faultyDay,
  likelyHours,
  readHours,
  typedTime,
  withBreak,
  withHours,
} from '@/lib/venue-form/typed-hours';
import { withPlace } from '@/lib/venue-form/venue-values';

const on = (day: number, open: string, close: string) => ({ day, open, close });

test('every minute of the day is read the same however it is typed', () => {
  for (let minutes = 0; minutes <= 24 * 60; minutes++) {
    const time = clockText(minutes);
    const short = time.replace(/^0/, '');
    for (const mark of [':', '.', ',', ' ', 'h', '']) {
      expect([time, ` ${short} `].map((text) => typedTime(text.replace(':', mark)))).toEqual([
        time,
        time,
      ]);
    }
  }
});

test.each([
  ['7', '07:00'],
  ['19', '19:00'],
  ['24', '24:00'],
  ['7.', '07:00'],
  ['7:30 PM', '19:30'],
  ['12am', '00:00'],
  ['12 p.m.', '12:00'],
])('%j is %s', (typed, time) => {
  expect(typedTime(typed)).toBe(time);
});

test.each(['25', '760', '24:01', '7.5', '13pm', 'seven', '-7', '07:30:00'])(
  '%j is not guessed at, and marks its day',
  (typed) => {
    const week = [on(1, '7', '12'), on(3, '7', typed)];
    expect(hoursSchema.safeParse(readHours(week)).success).toBe(false);
    expect(faultyDay(week)).toBe(3);
  },
);

test('a night that runs into the next day’s hours marks that day', () => {
  expect(faultyDay([on(6, '18', '2'), on(0, '1', '12')])).toBe(0);
  expect(faultyDay([on(6, '18', '2'), on(0, '2', '12'), on(1, '', '')])).toBeUndefined();
});

test('a break is cut out of a long day, and added after a short one', () => {
  expect(withBreak([on(1, '7', '2')], 1)).toEqual([
    on(1, '07:00', '12:30'),
    on(1, '15:30', '02:00'),
  ]);
  expect(withBreak([on(1, '7', '13')], 1)).toEqual([on(1, '7', '13'), on(1, '', '')]);
});

test('a day that is opened starts from the last open day, and leaves the others alone', () => {
  const week = [on(1, '7', '12'), on(5, '8', '14')];
  expect(withHours(week, [0], likelyHours(week, 0))).toEqual([...week, on(0, '8', '14')]);
});

test.each([
  ['via tigli 8', 'address', 'Via dei Tigli 8, Roma', 'Via dei Tigli 8, Roma'],
  ['via tig', 'street', 'Via dei Tigli, Roma', 'Via dei Tigli, Roma'],
  ['via tigli 999', 'street', 'Via dei Tigli, Roma', 'via tigli 999'],
  ['forl', 'city', 'Forlì, Italy', 'Forlì, Italy'],
  ['Corso Fantasia, forli', 'city', 'Forlì, Italy', 'Corso Fantasia, forli'],
] as const)('choosing for %j a suggestion of precision %s', (typed, precision, label, address) => {
  expect(withPlace(typed, { lat: 1, lon: 2, country: 'IT', precision, label })).toMatchObject({
    address,
    roughPin: precision === 'address' ? null : precision,
  });
});
