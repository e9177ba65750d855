/** Sorted words laid end to end, which takes a fraction of the memory of a Map and loads at once. */
export interface PackedWords {
  /** UTF-16 code units, the order in which strings sort. */
  letters: Uint16Array;
  /** Where each word begins, and last where the letters end. */
  starts: Uint32Array;
  ids: Uint32Array;
}

const SEPARATOR = '\0';
// A short string costs more in overhead than in letters.
const WORDS_PER_BUNDLE = 16;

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
