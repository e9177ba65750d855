import { item, lowerBound } from './arrays';

/** Sorted words laid end to end, which takes a fraction of the memory of a Map and loads at once. */
export interface PackedWords {
  /** UTF-16 code units, the order in which strings sort. */
  letters: Uint16Array;
  /** Where each word begins, and last where the letters end. */
  starts: Uint32Array;
  ids: Uint32Array;
}

const AFTER_ALL = '\uffff';
const SEPARATOR = '\0';
// A short string costs more in overhead than in letters.
const WORDS_PER_BUNDLE = 16;
// A mistyped letter is from the same alphabet, and so close by in Unicode.
const ALPHABET_SPAN = 64;

export class WordPacker {
  private readonly byInitials = new Map<string, { bundles: string[]; loose: string[] }>();
  private wordCount = 0;
  private letterCount = 0;

  add(word: string, id: number): void {
    const initials = word.slice(0, 2);
    const group = this.byInitials.get(initials) ?? { bundles: [], loose: [] };
    this.byInitials.set(initials, group);
    // Joining gives a flat string, where + would keep the whole source text alive.
    if (group.loose.push([word, id].join(SEPARATOR)) === WORDS_PER_BUNDLE) {
      group.bundles.push(group.loose.splice(0).join('\n'));
    }
    this.wordCount++;
    this.letterCount += word.length;
  }

  /** Sorts in small batches and pauses between them, so that a server keeps answering. */
  async pack(pause?: () => Promise<void>): Promise<PackedWords> {
    const letters = new Uint16Array(this.letterCount);
    const starts = new Uint32Array(this.wordCount + 1);
    const ids = new Uint32Array(this.wordCount);
    let [index, end] = [0, 0];
    for (const [, { bundles, loose }] of [...this.byInitials].sort(([a], [b]) =>
      a < b ? -1 : 1,
    )) {
      for (const entry of [...bundles, ...loose].join('\n').split('\n').sort()) {
        const length = entry.indexOf(SEPARATOR);
        for (let at = 0; at < length; at++) letters[end++] = entry.charCodeAt(at);
        ids[index++] = Number(entry.slice(length + 1));
        starts[index] = end;
      }
      await pause?.();
    }
    return { letters, starts, ids };
  }
}

/** Finds the ids of a word as it is, as a beginning, or with one typo. */
export class WordIndex {
  constructor(private readonly words: PackedWords) {}

  exact(word: string): Uint32Array {
    return this.between(word, word + SEPARATOR);
  }

  startingWith(head: string): Uint32Array {
    return this.between(head, head + AFTER_ALL);
  }

  /** What one dropped, added, wrong or swapped letter could have been, as far as the index has it. */
  corrections(typed: string): string[] {
    const found = new Set<string>();
    for (let cut = 0; cut <= typed.length; cut++) {
      const head = typed.slice(0, cut);
      if (!this.begins(this.position(head), head)) break;
      const [letter, rest] = [typed.charAt(cut), typed.slice(cut + 1)];
      found.add(head + rest).add(head + rest.charAt(0) + letter + rest.slice(1));
      for (const next of this.lettersAfter(head, typed.charCodeAt(Math.max(0, cut - 1)))) {
        found.add(head + next + rest).add(head + next + letter + rest);
      }
    }
    found.delete(typed);
    return [...found].filter((word) => this.begins(this.position(word), word));
  }

  private *lettersAfter(head: string, near: number): Generator<string> {
    for (let code = Math.max(1, near - ALPHABET_SPAN); ; code++) {
      const index = this.position(head + String.fromCharCode(code));
      if (!this.begins(index, head)) return;
      code = item(this.words.letters, item(this.words.starts, index) + head.length);
      if (code > near + ALPHABET_SPAN) return;
      yield String.fromCharCode(code);
    }
  }

  private between(from: string, to: string): Uint32Array {
    return this.words.ids.subarray(this.position(from), this.position(to));
  }

  private begins(index: number, head: string): boolean {
    return index < this.words.ids.length && this.compare(index, head) === 0;
  }

  /** Where the word is, or would be. */
  private position(word: string): number {
    return lowerBound(this.words.ids.length, (index) => this.compare(index, word) < 0);
  }

  /** Negative when the stored word sorts before `head`, and zero when it begins with it. */
  private compare(index: number, head: string): number {
    const { letters, starts } = this.words;
    const [start, end] = [item(starts, index), item(starts, index + 1)];
    for (let at = 0; at < head.length; at++) {
      const gap = start + at < end ? item(letters, start + at) - head.charCodeAt(at) : -1;
      if (gap !== 0) return gap;
    }
    return 0;
  }
}
