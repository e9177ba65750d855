import type { PackedWords } from './word-packer';

/** The words that begin alike: they lie from `start` up to `end`, and share `depth` letters. */
interface Branch {
  start: number;
  end: number;
  depth: number;
}

export interface Correction {
  /** The ids of the corrected word itself. */
  exact: Uint32Array;
  /** And of all that begin with it. */
  longer: Uint32Array;
}

// A mistyped letter is from the same alphabet, and so close by in Unicode.
const ALPHABET_SPAN = 64;
const NO_IDS = new Uint32Array();

/** Finds the ids of a word as it is, as a beginning, or with one typo, by reading the list as a tree. */
export class WordIndex {
  private readonly root: Branch;

  constructor(private readonly words: PackedWords) {
    this.root = { start: 0, end: words.ids.length, depth: 0 };
  }

  exact(word: string): Uint32Array {
    const branch = this.follow(this.root, word, 0);
    return branch ? this.idsEndingAt(branch) : NO_IDS;
  }

  startingWith(head: string): Uint32Array {
    const branch = this.follow(this.root, head, 0);
    return branch ? this.idsUnder(branch) : NO_IDS;
  }

  /** What one dropped, added, wrong or swapped letter could have been, as far as the index has it. */
  corrections(typed: string): Correction[] {
    const found: (Branch | undefined)[] = [];
    let head: Branch | undefined = this.root;
    for (let cut = 0; head; cut++) {
      const isEnd: boolean = cut === typed.length;
      if (!isEnd) found.push(this.follow(head, typed, cut + 1));
      const letter = typed.charAt(cut);
      const after = typed.charAt(cut + 1);
      if (after !== '' && after !== letter) {
        found.push(this.follow(this.follow(head, after + letter, 0), typed, cut + 2));
      }
      for (const next of this.branchesNear(head, typed.charCodeAt(Math.max(0, cut - 1)))) {
        const isOtherLetter = !isEnd && this.letterAt(next.start, cut) !== letter.charCodeAt(0);
        if (isOtherLetter) found.push(this.follow(next, typed, cut + 1));
        found.push(this.follow(next, typed, cut));
      }
      head = isEnd ? undefined : this.follow(head, letter, 0);
    }
    const reached = found.filter((branch) => branch !== undefined);
    // Dropping either of two like letters gives the same word.
    return reached
      .filter(
        (one) =>
          one === reached.find(({ start, depth }) => start === one.start && depth === one.depth),
      )
      .map((branch) => ({ exact: this.idsEndingAt(branch), longer: this.idsUnder(branch) }));
  }

  private idsUnder({ start, end }: Branch): Uint32Array {
    return this.words.ids.subarray(start, end);
  }

  private idsEndingAt({ start, end, depth }: Branch): Uint32Array {
    return this.words.ids.subarray(start, this.firstWith(start, end, depth, 0));
  }

  private branchesNear({ start, end, depth }: Branch, near: number): Branch[] {
    const branches: Branch[] = [];
    let from = this.firstWith(start, end, depth, Math.max(1, near - ALPHABET_SPAN));
    while (from < end) {
      const letter = this.letterAt(from, depth);
      if (letter > near + ALPHABET_SPAN) break;
      const to = this.firstWith(from, end, depth, letter + 1);
      branches.push({ start: from, end: to, depth: depth + 1 });
      from = to;
    }
    return branches;
  }

  /** Goes on with the text's letters from `from`, if any word does. */
  private follow(branch: Branch | undefined, text: string, from: number): Branch | undefined {
    if (!branch) return undefined;
    let { start, end, depth } = branch;
    for (let at = from; at < text.length; at++, depth++) {
      const letter = text.charCodeAt(at);
      start = this.firstWith(start, end, depth, letter);
      if (start === end || this.letterAt(start, depth) !== letter) return undefined;
      end = this.firstWith(start, end, depth, letter + 1);
    }
    return { start, end, depth };
  }

  /** The first word whose letter at that depth is the given one or a later one. */
  private firstWith(start: number, end: number, depth: number, letter: number): number {
    // Deep in the tree, all of a branch's words mostly go on alike.
    if (start === end || this.letterAt(start, depth) >= letter) return start;
    if (this.letterAt(end - 1, depth) < letter) return end;
    let low = start + 1;
    let high = end - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.letterAt(middle, depth) < letter) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** -1 past the word's end. `item` serves every kind of array, which makes it too slow here. */
  private letterAt(word: number, depth: number): number {
    const { letters, starts } = this.words;
    const at = (starts[word] as number) + depth;
    return at < (starts[word + 1] as number) ? (letters[at] as number) : -1;
  }
}
