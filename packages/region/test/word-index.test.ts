import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WordIndex } from '../src/word-index';
import { WordPacker } from '../src/word-packer';

const LETTERS = [...'abc'];
const word = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 1, maxLength: 5 });

function typosOf(text: string) {
  const edits = [...text, ''].flatMap((letter, at) => {
    const [head, rest] = [text.slice(0, at), text.slice(at + 1)];
    const changed = LETTERS.flatMap((other) => [head + other + rest, head + other + letter + rest]);
    return [...changed, head + rest, head + rest.charAt(0) + letter + rest.slice(1)];
  });
  return new Set(edits.filter((edit) => edit !== text));
}

test('it finds what brute force finds', () =>
  fc.assert(
    fc.property(fc.array(word, { maxLength: 60 }), word, (words, typed) => {
      const packer = new WordPacker();
      words.forEach((added, id) => packer.add(added, id));
      const index = new WordIndex(packer.pack());
      const idsWhere = (fits: (other: string) => boolean) =>
        new Set(words.flatMap((other, id) => (fits(other) ? [id] : [])));

      expect(new Set(index.exact(typed))).toEqual(idsWhere((other) => other === typed));
      expect(new Set(index.startingWith(typed))).toEqual(
        idsWhere((other) => other.startsWith(typed)),
      );
      const corrections = index.corrections(typed);
      expect(corrections.flatMap(({ exact }) => [...exact]).sort()).toEqual(
        [...idsWhere((other) => typosOf(typed).has(other))].sort(),
      );
      expect(new Set(corrections.flatMap(({ longer }) => [...longer]))).toEqual(
        idsWhere((other) => [...typosOf(typed)].some((head) => other.startsWith(head))),
      );
    }),
  ));
