// Pieces of JSON are kept already encoded, one UTF-8 byte to a character. They take half the memory
// of text with accents, and an answer is then joined and copied out without being encoded again.

const BEYOND_ASCII = /[\u0080-\uffff]/;

export function jsonOf(value: unknown): string {
  const json = JSON.stringify(value);
  return BEYOND_ASCII.test(json) ? Buffer.from(json).toString('latin1') : json;
}

/** An object's members, without the braces around them. */
export function jsonMembers(members: object): string {
  return jsonOf(members).slice(1, -1);
}

/** The same in a string of its own, for keeping: a slice would hold on to what it was cut from. */
export function storedMembers(members: object): string {
  return jsonBytes(jsonMembers(members)).toString('latin1');
}

export function jsonBytes(joinedPieces: string): Buffer {
  return Buffer.from(joinedPieces, 'latin1');
}
