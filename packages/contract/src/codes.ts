/** Crockford's base 32. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CODE_LENGTHS = {
  person: 8,
  redemption: 10,
  link: 16,
  pairing: 18,
  recovery: 20,
} as const;

export type CodeKind = keyof typeof CODE_LENGTHS;

/** Forgives case, spaces, hyphens, O for 0, and I or L for 1. Nothing else is guessed. */
export function normalizeCode(typed: string): string {
  return typed
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/[a-z]/g, (letter) => letter.toUpperCase())
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]+$`);

/** Tells a normalised code's kind by its length, or null when it is no code of ours. */
export function codeKind(code: string): CodeKind | null {
  if (!CODE_PATTERN.test(code)) return null;
  const kinds = Object.keys(CODE_LENGTHS) as CodeKind[];
  return kinds.find((kind) => CODE_LENGTHS[kind] === code.length) ?? null;
}

/** Groups a code for reading aloud: "K7QM 4XP2". */
export function spaceCode(code: string): string {
  const groups = code.length % 5 === 0 ? /.{5}/g : /.{1,4}/g;
  return code.match(groups)?.join(' ') ?? code;
}
