import { REFUSALS, type RefusalBody } from '@breakfast/contract';
import axios from 'axios';
import { isOnline } from '@/lib/connectivity';
import { API_URL } from './address';
import { ApiError, isRefusal } from './api-error';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export type Query = Record<string, string | number | boolean | null | undefined>;

export interface RequestOptions {
  query?: Query;
  /** JSON, or FormData for an upload. */
  body?: unknown;
  signal?: AbortSignal;
  idempotencyKey?: string;
  timeoutMs?: number;
  /** Its success ends the sign-in, and the caller then forgets the account. */
  endsSession?: boolean;
  /** Gets the share of the body that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

interface SessionLink {
  token: () => string | null;
  onExpired: () => void;
}

let session: SessionLink | undefined;

/** The session store calls this once, since lib/ cannot import it. */
export function linkSession(link: SessionLink): void {
  session = link;
}

let onServerTime: ((time: number) => void) | undefined;

/** The listener gets the server's time, as each answer states it. */
export function linkClock(listener: (time: number) => void): void {
  onServerTime = listener;
}

/** The full address of a path that the server gave, such as a photo's. */
export function absoluteUrl(path: string): string {
  return API_URL.replace(/\/$/, '') + path;
}

function failureOf(error: unknown): unknown {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) return error;
  const { response } = error;
  const isOurs = Object.hasOwn(REFUSALS, response?.data?.error);
  const body = isOurs ? (response?.data as RefusalBody) : undefined;
  // A fault of the server or of a proxy can come after the write was committed.
  const isRefused = response !== undefined && response.status < 500;
  return new ApiError(
    isRefused ? 'refusal' : 'no_answer',
    body,
    Number(response?.headers['retry-after']) || null,
  );
}

// Another request can hear of the end before this one's answer comes, and must not take it for an expiry.
let isEndingSession = false;

/** Calls the API. Fails with an ApiError, unless it was cancelled. */
export async function request<Answer = void>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  { query, body, signal, idempotencyKey, timeoutMs, endsSession, onProgress }: RequestOptions = {},
): Promise<Answer> {
  if (!isOnline()) throw new ApiError('no_connection');
  const token = session?.token();
  // An answer to an earlier sign-in must not be stored for the present one, or end it.
  const isOutdated = (): boolean => Boolean(token) && token !== session?.token();
  const isUpload = body instanceof FormData;
  if (endsSession) isEndingSession = true;
  try {
    const response = await axios.request<Answer>({
      method,
      url: absoluteUrl(path),
      params: query,
      data: method === 'GET' ? undefined : (body ?? {}),
      signal,
      timeout: timeoutMs ?? (isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Idempotency-Key': idempotencyKey,
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
      },
      onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
    });
    const serverTime = Date.parse(response.headers.date);
    if (serverTime) onServerTime?.(serverTime);
    if (isOutdated()) throw new ApiError('no_answer');
    return response.data;
  } catch (error) {
    const failure = isOutdated() ? new ApiError('no_answer') : failureOf(error);
    const isExpected = isEndingSession && !endsSession;
    if (token && isRefusal(failure, 'not_signed_in') && !isExpected) session?.onExpired();
    throw failure;
  } finally {
    if (endsSession) isEndingSession = false;
  }
}
