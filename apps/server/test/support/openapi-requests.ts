import fc from 'fast-check';
import { writeCursor } from '../../src/http/paging';
import { ROME, VENUE_INPUT } from './fixtures';
import { photoForm, plainPhoto, type Sample } from './sample-data';

type Values = Record<string, unknown>;

interface BodySchema {
  properties?: Values;
  oneOf?: BodySchema[];
}

function fieldsOf({ properties = {}, oneOf = [] }: BodySchema = {}): string[] {
  return [...new Set([...Object.keys(properties), ...oneOf.flatMap((one) => fieldsOf(one))])];
}

interface Described {
  security?: unknown[];
  description?: string;
  parameters?: { name: string; in: string; required?: boolean }[];
  requestBody?: { content: Record<string, { schema: BodySchema }> };
}

export function listOperations(document: { paths: Record<string, Record<string, Described>> }) {
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(
      ([method, { security, description, parameters = [], requestBody }]) => ({
        name: `${method.toUpperCase()} ${path}`,
        isPublic: security?.length === 0,
        isForGuests: security?.length === 2,
        isUpload: description?.startsWith('Multipart') ?? false,
        parameters,
        fields: fieldsOf(requestBody?.content['application/json']?.schema),
      }),
    ),
  );
}

export type Operation = ReturnType<typeof listOperations>[number];
type Parts = Record<'path' | 'query' | 'header', Values> & { body?: unknown };

export interface Request {
  line: string;
  body?: string | Buffer | FormData;
  headers: Record<string, string>;
  parts: Parts;
}

/** Where a name means something else than it does in most routes. */
function exceptions(ids: Values): [RegExp, Values][] {
  return [
    [/ \/reviews\//, { id: ids.reviewId }],
    [/ \/photos\//, { id: ids.photoId }],
    [/\/point-links/, { id: ids.linkId, code: ids.linkCode, kind: 'gift' }],
    [/\/products/, { categories: ['vegan'] }],
    [/\/(figures|activity\.csv)/, { from: '2020-01-01', to: '2099-01-01' }],
    [/\/reports/, { kind: 'venue', reason: 'A reason' }],
  ];
}

/** A value that passes, for each name that a field or parameter has. Ids are the sample's. */
function examples({ name }: Operation, { people, ids }: Sample): Values {
  const point = `${ROME.lat},${ROME.lon}`;
  const { publicCode } = people.friend;
  return {
    ...VENUE_INPUT,
    ...ids,
    ...{ id: ids.venueId, products: [{ name: 'Cake' }], pairingCode: '0'.repeat(16) },
    ...{ code: ids.openCode, publicCode, customerCode: publicCode, toCode: publicCode },
    ...{ email: 'someone@example.com', password: 'not the password', oldPassword: 'nor this one' },
    ...{ recoveryCode: '0'.repeat(20), displayName: 'Someone', photoIds: [ids.photoId] },
    ...{
      hours: [{ day: 1, open: '07:00', close: '12:00' }],
      q: 'Roma',
      at: point,
      from: point,
      to: point,
    },
    ...{ points: 1, amount: 1, cost: 10, stars: 3, text: 'Ten letters or more' },
    ...{ kind: 'news', title: 'A title', body: 'A body', reply: 'A reply' },
    ...exceptions(ids).find(([routes]) => routes.test(name))?.[1],
  };
}

function encode(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return Buffer.from(text ?? '')
    .toString('hex')
    .replace(/../g, '%$&');
}

function assemble({ name }: Operation, parts: Parts): Request {
  const path = name.replace(/{(\w+)}/g, (_, key) => {
    const value = parts.path[key];
    return typeof value === 'string' && /^\w+$/.test(value) ? value : encode(value);
  });
  const query = Object.entries(parts.query).map(([key, value]) => `${key}=${encode(value)}`);
  const isRaw = parts.body instanceof FormData || Buffer.isBuffer(parts.body);
  const type = parts.body instanceof FormData ? {} : { 'content-type': 'application/json' };
  return {
    line: `${path}?${query.join('&')}`,
    body: isRaw ? (parts.body as Buffer) : JSON.stringify(parts.body),
    headers: { ...type, ...parts.header },
    parts,
  };
}

export async function validRequest(operation: Operation, sample: Sample) {
  const known = examples(operation, sample);
  const pick = (names: string[]) => Object.fromEntries(names.map((name) => [name, known[name]]));
  const required = (place: string) =>
    pick(
      operation.parameters
        .filter((one) => one.in === place && one.required)
        .map(({ name }) => name),
    );
  const json = operation.fields.length > 0 ? pick(operation.fields) : undefined;
  const body = operation.isUpload ? photoForm(await plainPhoto().png().toBuffer()) : json;
  return assemble(operation, {
    path: required('path'),
    query: required('query'),
    header: {},
    body,
  });
}

const AWKWARD = [
  ...[null, undefined, true, -1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e-320],
  ...['', ' ', '\0', '\ud800', '%', '_', '\\', "' or 1=1 --", '../..', '__proto__', 'constructor'],
  ...[
    '9'.repeat(15),
    '9'.repeat(30),
    'NaN',
    '90,180',
    '🥐'.repeat(90),
    `e${'\u0301'.repeat(3000)}`,
    'x'.repeat(5000),
  ],
  ...[
    [],
    [null],
    [[]],
    ['vegan', 'vegan'],
    {},
    { toString: 1 },
    [{ day: 7, open: '24:00', close: '' }],
  ],
  // None of these is a position in GET /push, which would wait for news.
  ...[-1, 2 ** 53 - 1, 1e300, '\0', null, [-1], [1e300, 0, '\0'], [0.5, 0, 0, '']].map(writeCursor),
];

const anything = fc.oneof(
  { arbitrary: fc.constantFrom<unknown>(...AWKWARD), weight: 6 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);
const bytes = fc.uint8Array().map((array) => Buffer.from(array));
const headerText = fc.string({
  unit: fc.integer({ min: 32, max: 255 }).map(String.fromCharCode),
  size: 'medium',
});

/** The valid request with one thing wrong, so that the rest of it gets past the checks. */
export function spoil(operation: Operation, { parts }: Request) {
  const wrongParameter = operation.parameters.map(({ name, in: where }) => {
    const place = where as 'path' | 'query' | 'header';
    const values = place === 'header' ? headerText : anything;
    return values.map((value) => ({ [place]: { ...parts[place], [name]: value } }));
  });
  const wrongField = operation.fields.map((name) =>
    anything.map((value) => ({ body: { ...(parts.body as Values), [name]: value } })),
  );
  const types = fc.constantFrom(
    'application/json',
    'text/plain',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    ';',
  );
  const wrongBody = [
    anything.map((body) => ({ body })),
    fc.record({ body: bytes, header: fc.record({ 'content-type': types }) }),
    ...(operation.isUpload
      ? [
          bytes.map((rest) => ({
            body: photoForm(Buffer.concat([Buffer.from('ffd8ff', 'hex'), rest])),
          })),
        ]
      : []),
  ];
  const reads = operation.name.startsWith('GET');
  const unknownParameter = anything.map((value) => ({ query: { ...parts.query, 'a[b]': value } }));
  return fc
    .oneof(unknownParameter, ...wrongParameter, ...wrongField, ...(reads ? [] : wrongBody))
    .map((change) => assemble(operation, { ...parts, ...change }));
}
