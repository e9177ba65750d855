import argon2 from 'argon2';
import { inTurn, type Asker } from '../limits/password-queue';
import { newToken } from '../random';

// OWASP's minimum for Argon2id: 19 MiB, two passes, one lane.
const COST = { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 } as const;

// Keyboards differ in whether they send an accent apart from its letter.
export function hashPassword(password: string, asker?: Asker): Promise<string> {
  return inTurn(asker, () => argon2.hash(password.normalize(), COST));
}

let decoy: Promise<string> | undefined;

/** With no hash it takes just as long, so that timing does not tell which e-mails have an account. */
export async function passwordMatches(
  hash: string | undefined,
  password: string,
  asker?: Asker,
): Promise<boolean> {
  const expected = hash || (await (decoy ??= argon2.hash(newToken(), COST)));
  return inTurn(asker, () => argon2.verify(expected, password.normalize()));
}
