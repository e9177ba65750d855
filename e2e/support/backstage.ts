// Sets the stage through the real API, for the component tests and the browser flows alike.
import { randomUUID } from 'node:crypto';
import type { ProfileChange, User, VenueStatus } from '@breakfast/contract';
import { VENUE_INPUT } from '../../apps/server/test/support/sample-venue';

export { ROME } from '../../apps/server/test/support/sample-venue';

export const PASSWORD = 'warm cornetto';

/** The session store's entry on the phone. */
export const SESSION_KEY = 'breakfast.account.session';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows its own answer
type Answer = any;
type Operator = (sql: string) => Promise<Answer[]>;

export function createBackstage(url: string, operator: Operator, send: typeof fetch = fetch) {
  /** Calls the API, and throws on a refusal. */
  async function call(token: string, method: string, path: string, body?: object): Promise<Answer> {
    const isForm = body instanceof FormData;
    const response = await send(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && !isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** With null, an account that has not chosen its name yet. */
  async function person(profile: ProfileChange | null = {}) {
    const email = `${randomUUID()}@example.com`;
    const { token, recoveryCode } = await call('', 'POST', '/auth/accounts', {
      email,
      password: PASSWORD,
    });
    const user: User = await (profile
      ? call(token, 'PUT', '/me', { displayName: 'Test Person', ...profile })
      : call(token, 'GET', '/me'));
    return {
      ...user,
      email,
      token: token as string,
      recoveryCode: recoveryCode as string,
      get: (path: string) => call(token, 'GET', path),
      post: (path: string, body?: object) => call(token, 'POST', path, body),
      put: (path: string, body?: object) => call(token, 'PUT', path, body),
      delete: (path: string, body?: object) => call(token, 'DELETE', path, body),
    };
  }

  /** An owner with a venue, in Rome unless the input says otherwise. */
  async function merchant(venueInput: object = {}, status: VenueStatus = 'approved') {
    const owner = await person({ displayName: 'Test Owner' });
    const venue = await owner.post('/venues', { ...VENUE_INPUT, ...venueInput });
    await operator(`UPDATE venues SET status = '${status}' WHERE id = '${venue.id}'`);
    return { ...owner, venueId: venue.id as string };
  }

  return { url, person, merchant, operator };
}

export type Backstage = ReturnType<typeof createBackstage>;
export type Person = Awaited<ReturnType<Backstage['person']>>;
export type Merchant = Awaited<ReturnType<Backstage['merchant']>>;

export async function sessionOf(person: Person) {
  return { token: person.token, user: (await person.get('/me')) as User };
}
