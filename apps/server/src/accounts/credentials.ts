import type {
  Credentials,
  PasswordChange,
  Recovery,
  Session,
  SessionWithRecovery,
} from '@breakfast/contract';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { passwordGuesser, recordMiss, refuseIfGuessing } from '../http/guess-limit';
import { Refusal } from '../http/refusal';
import { digest, newCode } from '../random';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions, startSession, type Caller } from './sessions';
import { findSecrets, insertUser, readUser, type Secrets } from './users';

interface Claim {
  email: string;
  address: string;
  holds(secrets: Secrets | undefined): Promise<boolean>;
  failure?: string;
}

/** Checks a password or a recovery code, and slows whoever keeps getting it wrong. */
async function prove(context: Context, claim: Claim): Promise<Secrets> {
  const { read } = context.database;
  const guesser = passwordGuesser(claim.email, claim.address);
  await refuseIfGuessing(context, read, guesser);
  const secrets = await findSecrets(read, 'email', claim.email);
  if (!(await claim.holds(secrets)) || !secrets) {
    await recordMiss(context, guesser);
    throw new Refusal('wrong_credentials', { message: claim.failure });
  }
  // Wrong guesses sent together with this one have been counted by now.
  await refuseIfGuessing(context, read, guesser);
  return secrets;
}

/** Hashing happens outside the write, so the secrets may have changed since they were proved. */
export async function lockIfUnchanged(tx: Handle, proved: Secrets): Promise<void> {
  await lock(tx, proved.id);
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
): Promise<SessionWithRecovery> {
  const passwordHash = await hashPassword(password);
  const recoveryCode = newCode('recovery');
  return database.write(async (tx) => {
    const userId = await insertUser(tx, {
      email,
      passwordHash,
      recoveryHash: digest(recoveryCode),
    });
    return { ...(await openSession(tx, userId)), recoveryCode };
  });
}

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  const secrets = await prove(context, {
    email,
    address,
    holds: (found) => passwordMatches(found?.password_hash, password),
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
    email: recovery.email,
    address,
    holds: async (found) => found?.recovery_hash === digest(recovery.recoveryCode),
    failure: 'The e-mail or recovery code is wrong.',
  });
  const passwordHash = await hashPassword(recovery.password);
  return context.database.write(async (tx) => {
    await lockIfUnchanged(tx, secrets);
    await replacePassword(tx, secrets.id, passwordHash);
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
    email: account.email,
    address,
    holds: (found) => passwordMatches(found?.password_hash, password),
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
  const passwordHash = await hashPassword(change.password);
  await context.database.write(async (tx) => {
    await lockIfUnchanged(tx, secrets);
    await replacePassword(tx, caller.id, passwordHash, caller.tokenHash);
  });
}

async function replacePassword(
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

export async function renewRecoveryCode(tx: Handle, userId: string): Promise<string> {
  const code = newCode('recovery');
  await tx
    .updateTable('users')
    .set({ recovery_hash: digest(code) })
    .where('id', '=', userId)
    .execute();
  return code;
}
