import { expect, test } from 'vitest';
import { refusal, startService } from './support/service';

const service = await startService();
const anyone = service.client();
const json = { 'content-type': 'application/json' };

test('health needs no token, and the root leads to the app', async () => {
  expect((await anyone.get('/health')).body).toEqual({ ok: true });
  expect((await anyone.get('/')).headers.location).toBe('/app/');
});

test('the OpenAPI document has the shared schemas and says what is public', async () => {
  const { paths } = (await anyone.get('/openapi.json')).body;
  const signUp = paths['/auth/accounts'].post;
  expect(signUp.security).toEqual([]);
  expect(signUp.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'password',
  ]);
  expect(paths['/me'].get.security).toBeUndefined();
});

test('every failure has the shape of a refusal', async () => {
  const person = await service.person();
  expect(await anyone.get('/me')).toMatchObject(refusal(401, 'not_signed_in'));
  expect(await person.get('/nowhere')).toMatchObject(refusal(404, 'not_found'));
  expect(await person.get('/venues/%zz')).toMatchObject(refusal(400, 'invalid'));
  expect(await person.get('/venues/%00')).toMatchObject(refusal(400, 'invalid'));
  expect(await person.get(`/venues/${'x'.repeat(500)}`)).toMatchObject(refusal(404, 'not_found'));
  expect(await person.put('/me', '{"displayName":', json)).toMatchObject(refusal(400, 'invalid'));
  expect(await person.put('/me', 'hello', { 'content-type': 'text/plain' })).toMatchObject(
    refusal(415, 'unsupported_type'),
  );
  expect(await person.put('/me', { padding: 'x'.repeat(64 * 1024) })).toMatchObject(
    refusal(413, 'too_large'),
  );
});

test.each([
  ['nothing', undefined, {}],
  ['an empty object', {}, {}],
  ['empty JSON', '', json],
  ['an empty form', '', { 'content-type': 'application/x-www-form-urlencoded' }],
])('a call with no body accepts %s', async (_name, body, headers) => {
  const person = await service.person();
  expect((await person.delete('/auth/session', body, headers)).status).toBe(204);
});

test('the log names the route, and never the address that was asked for', async () => {
  await (await service.person()).get('/venues/secret-id?lat=46.4983');
  expect(JSON.parse(service.logLines.at(-1)!)).toMatchObject({ route: '/venues/:id', status: 404 });
  expect(service.logLines.join()).not.toMatch(/secret-id|46\.4983/);
});
