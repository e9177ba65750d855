import { getRandomValues } from 'expo-crypto';

/** 128 random bits. A browser has no randomUUID on plain HTTP, as on a bar's own network. */
export function randomKey(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
