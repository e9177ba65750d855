import { append, item, lowerBound } from './arrays';

/** Sorted words laid end to end, which takes a fraction of the memory of a Map and loads at once. */
export interface PackedWords {
  text: string;
  /** Where each word begins, and last where the text ends. */
  starts: Uint32Array;
  ids: Uint32Array;
}

const AFTER_ALL = '\uffff';
const SEPARATOR = '\0';
// A mistyped letter is from the same alphabet, and so close by in Unicode.
const ALPHABET_SPAN = 64;

export class WordPacker {
  private readonly byInitials = new Map<string, string[]>();
  private count = 0;

  add(word: string, id: number): void {
    // Joining gives a flat string, where + would keep the whole source text alive.
    append(this.byInitials, word.slice(0, 2), [word, id].join(SEPARATOR));
    this.count++;
  }

  /** Sorts in small batches and pauses between them, so that a server keeps answering. */
  async pack(pause?: () => Promise<void>): Promise<PackedWords> {
    const starts = new Uint32Array(this.count + 1);
    const ids = new Uint32Array(this.count);
    const texts: string[] = [];
    let index = 0;
    for (const initials of [...this.byInitials.keys()].sort()) {
      const words = (this.byInitials.get(initials) ?? []).sort().map((entry) => {
        const length = entry.indexOf(SEPARATOR);
        ids[index] = Number(entry.slice(length + 1));
        starts[index + 1] = item(starts, index) + length;
        index++;
        return entry.slice(0, length);
      });
      texts.push(words.join(''));
      this.byInitials.delete(initials);
      await pause?.();
    }
    return { text: texts.join(''), starts, ids };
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
      if (!this.firstFrom(head)?.startsWith(head)) break;
      const [letter, rest] = [typed.charAt(cut), typed.slice(cut + 1)];
      found.add(head + rest).add(head + rest.charAt(0) + letter + rest.slice(1));
      for (const next of this.lettersAfter(head, typed.charCodeAt(Math.max(0, cut - 1)))) {
        found.add(head + next + rest).add(head + next + letter + rest);
      }
    }
    found.delete(typed);
    return [...found].filter((word) => this.firstFrom(word)?.startsWith(word));
  }

  private *lettersAfter(head: string, near: number): Generator<string> {
    for (let code = Math.max(1, near - ALPHABET_SPAN); ; code++) {
      const word = this.firstFrom(head + String.fromCharCode(code));
      if (!word?.startsWith(head)) return;
      code = word.charCodeAt(head.length);
      if (code > near + ALPHABET_SPAN) return;
      yield word.charAt(head.length);
    }
  }

  private between(from: string, to: string): Uint32Array {
    return this.words.ids.subarray(this.position(from), this.position(to));
  }

  private firstFrom(word: string): string | undefined {
    const position = this.position(word);
    return position < this.words.ids.length ? this.wordAt(position) : undefined;
  }

  private position(word: string): number {
    return lowerBound(this.words.ids.length, (index) => this.wordAt(index) < word);
  }

  private wordAt(index: number): string {
    return this.words.text.slice(this.words.starts[index], this.words.starts[index + 1]);
  }
}
