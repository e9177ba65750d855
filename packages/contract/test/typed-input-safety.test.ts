import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';
import { cleanText, isolateText, LENGTHS, plainEmail } from '../src';
import * as schemas from '../src/schemas';

const { trimmedText } = schemas;
const tricky = fc.constantFrom(
  ...'\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069\u001b\r\n\u2029\u0085א',
);
const anyText = fc.string({ unit: fc.oneof(tricky, fc.string({ unit: 'binary', maxLength: 1 })) });

test.each([
  'שרה כהן',
  'مقهى الصباح',
  'می\u200cخواهم',
  'Zoë 👩‍🍳',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿 Bar',
  'Tiếng Việt'.normalize('NFD'),
  'ཧྐྵྨླྺྼྻྂ Café',
  '½ price…',
])('%s is kept as typed', (text) => {
  expect(trimmedText(LENGTHS.displayName).parse(text)).toBe(text);
  expect(isolateText(text)).toBe(`\u2068${text}\u2069`);
});

test('only the texts that are paragraphs keep their line breaks', () => {
  expect(trimmedText(LENGTHS.name).parse('Bar\r\nSole\tLuna')).toBe('Bar Sole Luna');
  expect(trimmedText(LENGTHS.review).parse('Good\r\ncakes\u2028here')).toBe('Good\ncakes\nhere');
});

test('a stack of accents that would cover other lines is refused', () => {
  for (const accent of ['\u0301', '\u0301\u200d'])
    expect(trimmedText(LENGTHS.name).safeParse(`Anna${accent.repeat(40)}`).success).toBe(false);
});

test('cleaned text has no control or override, and cleaning again changes nothing', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(cleanText(text)).not.toMatch(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/u);
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
      expect(plainEmail(`\u200b${text}`)).toBe(plainEmail(text));
    }),
  );
});

test('no text can end its isolate early or leave one open', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      for (const line of isolateText(text).split('\n'))
        expect(line).toMatch(/^(\u2068[^\u202a-\u202e\u2066-\u2069\u2029\p{Cc}]+\u2069)?$/u);
    }),
  );
});

test('no field of any schema normalises a huge text', () => {
  const huge = `a${'\u0301'.repeat(32_000)}@example.com`;
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  const objects = Object.values<unknown>(schemas).filter((schema) => schema instanceof z.ZodObject);
  expect(objects.length).toBeGreaterThan(30);
  for (const schema of objects) {
    const input = Object.fromEntries(Object.keys(schema.shape).map((field) => [field, huge]));
    for (const form of [schema, z.compile(schema)]) schemas.check(form, input);
  }
  expect(normalize.mock.contexts.filter((text) => String(text).length > 1000)).toHaveLength(0);
});
