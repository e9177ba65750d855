import type { Handle } from '../db/handle';
import { digest, newCode } from '../random';

/** The answer that carries the code may be lost, so it counts as unseen until the person says otherwise. */
export async function renewRecoveryCode(tx: Handle, userId: string): Promise<string> {
  const code = newCode('recovery');
  await tx
    .updateTable('users')
    .set({ recovery_hash: digest(code), recovery_code_seen: 0 })
    .where('id', '=', userId)
    .execute();
  return code;
}

/** A code that another device has replaced meanwhile changes nothing. */
export async function noteRecoveryCodeSeen(
  tx: Handle,
  userId: string,
  code: string,
): Promise<void> {
  await tx
    .updateTable('users')
    .set({ recovery_code_seen: 1 })
    .where('id', '=', userId)
    .where('recovery_hash', '=', digest(code))
    .execute();
}
