// What differs between a phone and Node: its list of time zones, its Intl, and its screen reader.
import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { OpeningLine } from '@/components/discover/OpeningLine';
import { FieldError } from '@/components/shared/FieldError';
import { WeekHours } from '@/components/venue/WeekHours';
import '@/lib/i18n';

const MONDAY_MORNING = [{ day: 1, open: '07:00', close: '12:00' }];
const UNLISTED = ['Europe/Kyiv', 'Asia/Kolkata', 'America/Ciudad_Juarez'];

describe('in a time zone that the phone does not list', () => {
  beforeEach(() => {
    const Format = Intl.DateTimeFormat;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (UNLISTED.includes(options!.timeZone!)) throw new RangeError('Invalid timezone name!');
      return new Format(locale, options);
    });
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T04:30Z'));
  });
  afterEach(() => [Intl.DateTimeFormat, Date.now].forEach((spy) => jest.mocked(spy).mockRestore()));

  test.each([
    ['Europe/Kyiv', 'Closed · opens 07:00', 1],
    ['Asia/Kolkata', 'Open until 12:00', 1],
    ['America/Ciudad_Juarez', 'Hours unknown', 0],
  ])('%s reads "%s"', async (timeZone, line, todays) => {
    const venue = { hours: MONDAY_MORNING, specialDays: [], timeZone };
    render(
      <>
        <OpeningLine venue={venue} />
        <WeekHours venue={venue} />
      </>,
    );
    await screen.findByText(line);
    expect(screen.getByText('07:00–12:00')).toBeOnTheScreen();
    expect(screen.queryAllByText(/today/i)).toHaveLength(todays);
  });
});

test('plurals need no Intl.PluralRules', () => {
  expect(Intl.PluralRules).toBeUndefined();
  const texts = ['en', 'it'].flatMap((lng) =>
    [0, 1, 2].map((count) => t('common.points', { count, lng })),
  );
  expect(texts).toEqual(['0 points', '1 point', '2 points', '0 punti', '1 punto', '2 punti']);
});

test('the screen reader queues messages, and skips those of a screen that is not in front', async () => {
  const on = (isFocused: boolean, message: string) => (
    <NavigationContext value={{ isFocused: () => isFocused } as never}>
      <FieldError message={message} />
    </NavigationContext>
  );
  render(
    <>
      {on(false, 'Behind')}
      {on(true, 'In front')}
    </>,
  );
  await screen.findByText('In front');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    ['In front', { queue: true }],
  ]);
});
