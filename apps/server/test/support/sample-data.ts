import assert from 'node:assert/strict';
import sharp from 'sharp';
import { addVenue, ROME, VENUE_INPUT } from './fixtures';
import type { Installation } from './installation';

export const SAMPLE_PASSWORD = 'a long password';

export function photoForm(bytes: Buffer) {
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
}

export function plainPhoto(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } });
}

/**
 * Puts rows in every table, through the API. Whatever a stranger must never see has "private" in it.
 * The result is plain JSON.
 */
export async function addSampleData({ ask, database }: Installation) {
  async function done(...request: Parameters<typeof ask>) {
    const { status, body } = await ask(...request);
    assert(status < 300, `${request[1]}: ${JSON.stringify(body)}`);
    return body;
  }
  const operator = (statement: string) => database.write(async (tx) => tx.raw.script(statement));

  async function join(displayName: string) {
    const email = `private-${displayName.split(' ')[1]!.toLowerCase()}@example.com`;
    const { token } = await done('', 'POST /auth/accounts', { email, password: SAMPLE_PASSWORD });
    const profile = {
      displayName,
      preferredCategories: ['gluten-free'],
      pushToken: 'private push',
    };
    const { publicCode } = await done(token, 'PUT /me', profile);
    return { email, token: token as string, publicCode: publicCode as string };
  }

  async function register(token: string, name: string, osmId?: string): Promise<string> {
    const venue = await done(token, 'POST /venues', {
      ...VENUE_INPUT,
      name,
      hours: [{ day: 1, open: '06:30', close: '12:30' }],
      phone: '06 6988 0000',
      specialDays: [{ from: '2099-08-01', to: '2099-08-23', intervals: [], note: 'Ferie' }],
      earning: 'A point for each euro',
      awardPresets: [5, 10],
      contactName: 'A private name',
      businessNumber: 'A private number',
      osmId,
    });
    return venue.id;
  }

  const customer = await join('Sample Customer');
  const friend = await join('Sample Friend 🥐');
  const owner = await join('Sample Owner');
  const applicant = await join('Sample Applicant');
  const leaver = await join('Sample Leaver');
  await ask('', 'POST /auth/session', { email: customer.email, password: 'a wrong guess' });

  const venueId = await register(owner.token, 'Caffè dell’Esempio', 'node/100');
  const closedVenueId = await register(leaver.token, 'Bar Chiuso');
  await operator("update venues set status = 'approved'");
  const pendingVenueId = await register(applicant.token, 'A private plan', 'node/1');
  const listingId = await addVenue(database, null, { name: 'Bar Elencato', osmId: 'node/1' });
  await operator(`
    update venues set operator_note = 'A private remark' where registered = 1;
    insert into listing_origins (osm_id, region) values ('node/1', 'Roma');
    insert into partner_offers (id, supplier_name, title, code, expires_at)
    values ('o1', 'Mill', 'The miller''s 10% off', 'FLOUR10', 8000000000000);
  `);

  const venue = `/venues/${venueId}`;
  const photo = await plainPhoto().jpeg().toBuffer();
  const photoId: string = (await done(owner.token, `POST ${venue}/photos`, photoForm(photo))).id;
  const product = await done(owner.token, `POST ${venue}/products`, {
    name: 'Cornetto',
    description: 'Warm,\nflaky',
    categories: ['vegan'],
  });
  await done(owner.token, `POST ${venue}/products/${product.id}/photo`, photoForm(photo));
  const reward = await done(owner.token, `POST ${venue}/rewards`, { title: 'Espresso', cost: 10 });
  await done(owner.token, `POST ${venue}/rewards`, {
    title: 'A private draft',
    cost: 5,
    active: false,
  });

  const award = { customerCode: customer.publicCode, points: 100, reason: 'A private reason' };
  await done(owner.token, 'POST /awards', award);
  await done(leaver.token, 'POST /awards', award);
  const { transaction } = await done(owner.token, 'POST /awards', { ...award, points: 7 });
  const transfer = { venueId, toCode: friend.publicCode, amount: 15, note: 'A private note' };
  const sent = await done(customer.token, 'POST /transfers', transfer, {
    'idempotency-key': 'sample',
  });
  const redeem = async (): Promise<string> =>
    (await done(customer.token, 'POST /redemptions', { rewardId: reward.id })).redemption.code;
  await done(owner.token, `POST /redemptions/${await redeem()}/confirm`);
  await done(customer.token, `POST /redemptions/${await redeem()}/cancel`);
  const openCode = await redeem();

  const review = await done(customer.token, `POST ${venue}/reviews`, {
    stars: 4,
    text: 'A fine cornetto.',
  });
  await done(owner.token, `PUT /reviews/${review.id}/reply`, { reply: 'Grazie!' });
  await done(customer.token, `PUT ${venue}/follow`);
  await done(owner.token, `POST ${venue}/broadcasts`, {
    kind: 'offer',
    title: 'Two for one',
    body: 'A private offer',
  });

  const till = await done(owner.token, `POST ${venue}/tills`, { name: 'A private till' });
  const paired = await done('', 'POST /auth/till', { pairingCode: till.pairingCode });
  await done(paired.token, 'POST /awards', { customerCode: friend.publicCode, points: 5 });
  await done(friend.token, 'POST /point-links', { kind: 'gift', venueId, amount: 3 });
  await done(customer.token, 'PUT /me/seen', { transactionId: transaction.id });

  // A passer-by has no points, and a row in every other table that an account can have one in.
  const visitor = await join('Sample Visitor');
  await done(visitor.token, `POST ${venue}/reviews`, { stars: 3, text: 'Crowded at eight.' });
  await done(visitor.token, `PUT ${venue}/follow`);
  await done(visitor.token, `PUT /reviews/${review.id}/block`);
  await done(visitor.token, 'POST /reports', {
    kind: 'photo',
    id: photoId,
    reason: 'A private complaint',
  });
  await done(visitor.token, `PUT /venues/${listingId}/saved`);
  await done(customer.token, `PUT ${venue}/saved`);
  await done(visitor.token, `POST /venues/${listingId}/suggestions`, { features: ['wifi'] });
  await operator("update suggestions set status = 'accepted'");
  await done(visitor.token, `POST /venues/${listingId}/suggestions`, { note: 'A private hint' });
  await done(leaver.token, 'DELETE /me', { password: SAMPLE_PASSWORD, forfeitPoints: true });

  const ids = {
    venueId,
    pendingVenueId,
    closedVenueId,
    listingId,
    photoId,
    productId: product.id as string,
    rewardId: reward.id as string,
    reviewId: review.id as string,
    transactionId: transaction.id as string,
    openCode,
  };
  return {
    people: { customer, friend, owner, applicant, visitor },
    ids,
    transfer: { body: transfer, answer: sent },
  };
}

export type Sample = Awaited<ReturnType<typeof addSampleData>>;

/** What the sample's people look at. One frozen by release 1.0.0 has no visitor. */
export function sampleViews({ people, ids }: Sample) {
  const venue = `/venues/${ids.venueId}`;
  const paths = {
    customer: [
      ...['/me', '/wallet', '/inbox', '/me/reviews', '/me/places', `/redemptions/${ids.openCode}`],
      ...[`/venues?lat=${ROME.lat}&lon=${ROME.lon}`, `/photos/${ids.photoId}`, `${venue}/reviews`],
    ],
    friend: ['/me', '/wallet', '/me/point-links'],
    owner: [
      ...['/me', '/inbox', '/partner-offers', `/customers/${people.customer.publicCode}`],
      ...['', '/rewards', '/activity', '/broadcasts', '/tills'].map((part) => venue + part),
    ],
    applicant: [`/venues/${ids.pendingVenueId}`],
    visitor: ['/me/blocks', '/me/places', `${venue}/reviews`, `/venues/${ids.listingId}`],
  };
  return Object.entries(people).flatMap(([person, { token }]) =>
    paths[person as keyof typeof people].map((path) => ({ person, token, path })),
  );
}

/** The sample as its people see it, under "person path". */
export async function readSample({ ask }: Installation, sample: Sample) {
  const answers: Record<string, unknown> = {};
  for (const { person, token, path } of sampleViews(sample)) {
    const { status, body } = await ask(token, `GET ${path}`);
    assert.equal(status, 200, `${person} ${path}`);
    answers[`${person} ${path}`] = body;
  }
  return answers;
}
