import { append } from './arrays';

/** Sorted words laid end to end, which takes a fraction of the memory of a Map and loads at once. */
export interface PackedWords {
  /** UTF-16 code units, the order in which strings sort. */
  letters: Uint16Array;
  /** Where each word begins, and last where the letters end. */
  starts: Uint32Array;
  ids: Uint32Array;
}

/** Keeps no strings: the world's cities have 700,000 names, and collecting those takes seconds. */
export class WordPacker {
  private letters = new Uint16Array();
  private readonly starts = [0];
  private readonly ids: number[] = [];

  add(word: string, id: number): void {
    const start = this.starts.at(-1) as number;
    if (start + word.length > this.letters.length) {
      const larger = new Uint16Array(2 * (start + word.length));
      larger.set(this.letters);
      this.letters = larger;
    }
    for (let at = 0; at < word.length; at++) this.letters[start + at] = word.charCodeAt(at);
    this.starts.push(start + word.length);
    this.ids.push(id);
  }

  pack(): PackedWords {
    const letters = new Uint16Array(this.starts.at(-1) as number);
    const starts = new Uint32Array(this.starts.length);
    const ids = new Uint32Array(this.ids.length);
    let end = 0;
    this.sorted().forEach((word, rank) => {
      const wordEnd = this.starts[word + 1] as number;
      for (let at = this.starts[word] as number; at < wordEnd; at++) {
        letters[end++] = this.letters[at] as number;
      }
      starts[rank + 1] = end;
      ids[rank] = this.ids[word] as number;
    });
    return { letters, starts, ids };
  }

  /** Parts the words by their first letter, each part by the next, and so on. */
  private sorted(): number[] {
    const order: number[] = [];
    const unsorted = [{ words: this.ids.map((_, word) => word), depth: 0 }];
    for (let part = unsorted.pop(); part; part = unsorted.pop()) {
      const { words, depth } = part;
      const byLetter = new Map<number, number[]>();
      for (const word of words) {
        const at = (this.starts[word] as number) + depth;
        if (words.length === 1 || at === this.starts[word + 1]) order.push(word);
        else append(byLetter, this.letters[at] as number, word);
      }
      for (const [, alike] of [...byLetter].sort((a, b) => b[0] - a[0])) {
        unsorted.push({ words: alike, depth: depth + 1 });
      }
    }
    return order;
  }
}
