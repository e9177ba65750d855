import { hash, randomBytes } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTHS, type CodeKind } from '@breakfast/contract';

const ID_LENGTH = 16;

function randomSymbols(length: number): string {
  return Array.from(randomBytes(length), (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join(
    '',
  );
}

export function newId(): string {
  return randomSymbols(ID_LENGTH).toLowerCase();
}

export function newCode(kind: CodeKind): string {
  return randomSymbols(CODE_LENGTHS[kind]);
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash, enough for secrets that are long and random. Passwords need `hashPassword`. */
export function digest(text: string): string {
  return hash('sha256', text, 'base64url');
}
