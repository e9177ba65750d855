import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { CODE_ALPHABET, CODE_LENGTHS, codeKind, countCharacters, foldText } from '../src';
import { check } from '../src/schemas';
import { LENGTHS, normalizeCode, problemText, spaceCode } from '../src';
import { queryPoint, trimmedText } from '../src/schemas';
import { productInputSchema, profileChangeSchema, rewardInputSchema } from '../src/schemas';
import { readPhone } from '../src/phone';

function problemWith(schema: z.ZodType, value: unknown) {
  const checked = check(z.object({ value: schema }), { value });
  return checked.ok ? null : problemText(checked.problems.value);
}

describe('codes', () => {
  test('forgive case, spaces, hyphens and look-alike letters, and nothing else', () => {
    expect(normalizeCode(' 7kom-lqxd ')).toBe('7K0M1QXD');
    expect(normalizeCode('7KOM\u00a0–IQXD')).toBe('7K0M1QXD');
    for (const typed of ['7K0M1QXU', '7K0M_1QXD', '7K0M1QX', '7K0M1Qß', '']) {
      expect(codeKind(normalizeCode(typed))).toBeNull();
    }
  });

  test.each(Object.entries(CODE_LENGTHS))(
    'a %s code can be typed as it is shown',
    (kind, length) => {
      const unit = fc.constantFrom(...CODE_ALPHABET);
      fc.assert(
        fc.property(fc.string({ unit, minLength: length, maxLength: length }), (code) => {
          expect(normalizeCode(spaceCode(code).toLowerCase())).toBe(code);
          expect(codeKind(code)).toBe(kind);
        }),
      );
    },
  );
});

describe('text', () => {
  test.each(['👩‍🍳', '🇮🇹', 'e\u0300', '👨‍👩‍👧‍👦'])('%s is one character', (text) => {
    expect(countCharacters(text)).toBe(1);
  });

  test.each([
    [LENGTHS.broadcastTitle, `${'a'.repeat(59)}👩‍🍳`, null],
    [LENGTHS.broadcastTitle, 'a'.repeat(61), 'Use at most 60 characters'],
    [LENGTHS.broadcastTitle, `a${'\u0300'.repeat(5000)}`, 'Use at most 60 characters'],
    [LENGTHS.broadcastTitle, ' \n ', 'Fill this in'],
    [LENGTHS.name, '\u200b \u3164\u2060', 'Fill this in'],
    [LENGTHS.review, '🥐'.repeat(5), 'Use at least 10 characters'],
    [LENGTHS.review, ' '.repeat(10), 'Use at least 10 characters'],
    [LENGTHS.name, 'a\0b', 'This contains characters that cannot be stored'],
    [LENGTHS.name, 'a\ud83d', 'This contains characters that cannot be stored'],
  ])('is held to its length (%#)', (length, text, problem) => {
    expect(problemWith(trimmedText(length), text)).toBe(problem);
  });

  test.each([
    ["FORLI'", 'forli'],
    ['Forli\u0300', 'forli'],
    ['L’Aquila', 'l aquila'],
    ['LʼAquila', 'l aquila'],
    [' Straße — Łódź ', 'strasse lodz'],
    ['İSTANBUL', 'istanbul'],
    ['Bar ☕️ Sole', 'bar sole'],
    ['東京', '東京'],
  ])('%j folds to %j', (text, folded) => {
    expect(foldText(text)).toBe(folded);
  });

  test('folds alike, composed or not, and folding again changes nothing', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
    );
  });
});

test.each([
  [z.string(), undefined, 'Fill this in'],
  [z.string(), 5, 'This must be of type string'],
  [z.number(), 'five', 'Enter a number'],
  [z.int(), 1.5, 'Enter a whole number'],
  [z.int().min(1), 0, 'The minimum is 1'],
  [z.int().max(100), 101, 'The maximum is 100'],
  [z.array(z.string()).min(1), [], 'Choose at least 1'],
  [z.enum(['news', 'offer']), 'spam', 'Choose from: news, offer'],
  [z.email(), 'me@', 'Enter an e-mail address, like name@example.com'],
  [queryPoint, '45.4,', 'Give a position as latitude,longitude'],
  [queryPoint, '45.4, 9.2', null],
])('a problem is put in words (%#)', (schema, value, problem) => {
  expect(problemWith(schema, value)).toBe(problem);
});

test('null in an optional field reads as leaving it out', () => {
  const product = productInputSchema.parse({ name: 'Cake', description: null });
  expect(product).toEqual({ name: 'Cake', description: '' });
  expect(rewardInputSchema.parse({ title: 'Tea', cost: 5, active: null }).active).toBe(true);
  const change = { preferredCategories: null, preferredFeatures: null };
  expect(profileChangeSchema.parse(change)).toEqual({});
});

test.each([
  [1e18, 'The maximum is 100000'],
  [-1e18, 'The minimum is 1'],
  [0.5, 'Enter a whole number'],
  [100_000, null],
])('a cost of %d is judged by its own limits', (cost, problem) => {
  expect(problemWith(rewardInputSchema.shape.cost, cost)).toBe(problem);
});

describe('a phone number', () => {
  test.each([
    ['0471 123456', 'IT', '+390471123456'],
    ['(0471) 12-34.56', 'IT', '+390471123456'],
    ['0039 0471/123456', 'IT', '+390471123456'],
    [' +39 0471 123456 ', 'UY', '+390471123456'],
    ['+39 0471 123456', null, '+390471123456'],
    ['\u202a+39 0471 123456\u202c', 'IT', '+390471123456'],
    ['2900 1234', 'UY', '+59829001234'],
  ])('%j in %s is %s', (typed, country, value) => {
    expect(readPhone(typed, country)).toEqual({ ok: true, value });
  });

  test.each([
    ['0471', 'IT', 'phone_short'],
    ['0471 1234567890123', 'IT', 'phone_long'],
    ['call me', 'IT', 'phone_invalid'],
    ['0471 123456', null, 'phone_invalid'],
  ])('%j in %s is %s', (typed, country, key) => {
    expect(readPhone(typed, country)).toEqual({ ok: false, problems: { phone: { key } } });
  });
});
