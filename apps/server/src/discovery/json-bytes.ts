// Pieces of JSON are kept already encoded, one UTF-8 byte to a character. They take half the memory
// of text with accents, and an answer is then joined and copied out without being encoded again.

/** An object's members, without the braces around them. */
export function jsonMembers(members: object): string {
  const bytes = Buffer.from(JSON.stringify(members));
  return bytes.toString('latin1', 1, bytes.length - 1);
}

export function jsonBytes(joinedPieces: string): Buffer {
  return Buffer.from(joinedPieces, 'latin1');
}
