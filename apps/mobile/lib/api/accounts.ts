import type {
  Credentials,
  PasswordChange,
  ProfileChange,
  Recovery,
  Session,
  SessionWithRecovery,
  User,
} from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export const profileRead: Read<User> = { path: '/me' };

export function createAccount(body: Credentials): Promise<SessionWithRecovery> {
  return request('POST', '/auth/accounts', { body });
}

export function openSession(body: Credentials): Promise<Session> {
  return request('POST', '/auth/session', { body });
}

export function closeSession(): Promise<void> {
  return request('DELETE', '/auth/session', { timeoutMs: 3000, endsSession: true });
}

export function recoverAccount(body: Recovery): Promise<SessionWithRecovery> {
  return request('POST', '/auth/recovery', { body });
}

export function changeProfile(body: ProfileChange): Promise<User> {
  return request('PUT', '/me', { body });
}

export function changePassword(body: PasswordChange): Promise<void> {
  return request('PUT', '/me/password', { body });
}

export function makeRecoveryCode(body: { password: string }): Promise<{ recoveryCode: string }> {
  return request('POST', '/me/recovery-code', { body });
}

export function markRecoveryCodeSeen(recoveryCode: string): Promise<User> {
  return request('POST', '/me/recovery-code/seen', { body: { recoveryCode } });
}
