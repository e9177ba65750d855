import {
  plainEmail,
  type Credentials,
  type PasswordChange,
  type Recovery,
  type Session,
  type SessionWithRecovery,
} from '@breakfast/contract';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import { forgetMisses, recordMiss, refuseIfGuessing, secretGuesser } from '../limits/guesses';
import { Refusal } from '../http/refusal';
import { digest } from '../random';
import { hashPassword, passwordMatches } from './passwords';
import { renewRecoveryCode } from './recovery-codes';
import { endSessions, startSession, type Caller } from './sessions';
import { findByEmail, findSecrets, insertUser, readUser, type Secrets } from './users';

interface Claim {
  secret: 'password' | 'recovery code';
  email: string;
  address: string;
  holds(secrets: Secrets | undefined): Promise<boolean>;
  failure?: string;
}

/** Checks a password or a recovery code, and slows whoever keeps getting it wrong. */
async function prove(context: Context, claim: Claim): Promise<Secrets> {
  const { read } = context.database;
  const guesser = secretGuesser(claim.secret, plainEmail(claim.email), claim.address);
  await refuseIfGuessing(context, read, guesser);
  const secrets = await findByEmail(read, claim.email);
  if (!(await claim.holds(secrets)) || !secrets) {
    await recordMiss(context, guesser);
    throw new Refusal('wrong_credentials', { message: claim.failure });
  }
  // Wrong guesses sent together with this one have been counted by now.
  await refuseIfGuessing(context, read, guesser);
  if (secrets.barred) throw new Refusal('account_barred');
  return secrets;
}

/** Hashing happens outside the write, so the secrets may have changed since they were proved. */
export async function lockIfUnchanged(tx: Handle, proved: Secrets): Promise<void> {
  await lock(tx, ['account', proved.id]);
  const current = await findSecrets(tx, 'id', proved.id);
  if (
    current?.password_hash !== proved.password_hash ||
    current.recovery_hash !== proved.recovery_hash
  ) {
    throw new Refusal('wrong_credentials');
  }
}

async function openSession(tx: Handle, userId: string): Promise<Session> {
  return { token: await startSession(tx, userId), user: await readUser(tx, userId) };
}

export async function signUp(
  { database }: Context,
  { email, password }: Credentials,
  address: string,
): Promise<SessionWithRecovery> {
  const passwordHash = await hashPassword(password, { address, signingUp: true });
  return database.write(async (tx) => {
    const userId = await insertUser(tx, { email, passwordHash, recoveryHash: '' });
    const recoveryCode = await renewRecoveryCode(tx, userId);
    return { ...(await openSession(tx, userId)), recoveryCode };
  });
}

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  const secrets = await prove(context, {
    secret: 'password',
    email,
    address,
    holds: (found) => passwordMatches(found?.password_hash, password, { address }),
  });
  return context.database.write(async (tx) => {
    await lockIfUnchanged(tx, secrets);
    return openSession(tx, secrets.id);
  });
}

export async function recover(
  context: Context,
  recovery: Recovery,
  address: string,
): Promise<SessionWithRecovery> {
  const secrets = await prove(context, {
    secret: 'recovery code',
    email: recovery.email,
    address,
    holds: async (found) => found?.recovery_hash === digest(recovery.recoveryCode),
    failure: 'The e-mail or recovery code is wrong.',
  });
  const passwordHash = await hashPassword(recovery.password, { address });
  return context.database.write(async (tx) => {
    await lockIfUnchanged(tx, secrets);
    await replacePassword(tx, secrets.id, passwordHash);
    await forgetMisses(tx, secretGuesser('password', plainEmail(secrets.email), address));
    const recoveryCode = await renewRecoveryCode(tx, secrets.id);
    return { ...(await openSession(tx, secrets.id)), recoveryCode };
  });
}

/** For steps that a token alone must not allow. */
export async function provePassword(
  context: Context,
  caller: Caller,
  password: string,
  address: string,
): Promise<Secrets> {
  const account = await findSecrets(context.database.read, 'id', caller.id);
  if (!account) throw new Refusal('not_signed_in');
  return prove(context, {
    secret: 'password',
    email: account.email,
    address,
    holds: (found) => passwordMatches(found?.password_hash, password, { address }),
    failure: 'The password is wrong.',
  });
}

export async function changePassword(
  context: Context,
  caller: Caller,
  change: PasswordChange,
  address: string,
): Promise<void> {
  const secrets = await provePassword(context, caller, change.oldPassword, address);
  const passwordHash = await hashPassword(change.password, { address });
  await context.database.write(async (tx) => {
    await lockIfUnchanged(tx, secrets);
    await replacePassword(tx, caller.id, passwordHash, caller.tokenHash);
  });
}

export async function replacePassword(
  tx: Handle,
  userId: string,
  passwordHash: string,
  keptTokenHash?: string,
): Promise<void> {
  await tx
    .updateTable('users')
    .set({ password_hash: passwordHash })
    .where('id', '=', userId)
    .execute();
  await endSessions(tx, userId, keptTokenHash);
}

export async function replaceRecoveryCode(
  context: Context,
  caller: Caller,
  password: string,
  address: string,
): Promise<string> {
  const secrets = await provePassword(context, caller, password, address);
  return context.database.write(async (tx) => {
    await lockIfUnchanged(tx, secrets);
    return renewRecoveryCode(tx, caller.id);
  });
}
