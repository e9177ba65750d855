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

  async function register(token: string, name: string): Promise<string> {
    const hours = [{ day: 1, open: '06:30', close: '12:30' }];
    return (
      await done(token, 'POST /venues', { ...VENUE_INPUT, name, hours, phone: '06 6988 0000' })
    ).id;
  }

  const customer = await join('Sample Customer');
  const friend = await join('Sample Friend 🥐');
  const owner = await join('Sample Owner');
  const applicant = await join('Sample Applicant');
  const leaver = await join('Sample Leaver');
  await ask('', 'POST /auth/session', { email: customer.email, password: 'a wrong guess' });

  const venueId = await register(owner.token, 'Caffè dell’Esempio');
  const closedVenueId = await register(leaver.token, 'Bar Chiuso');
  await operator("update venues set status = 'approved'");
  const pendingVenueId = await register(applicant.token, 'A private plan');
  await addVenue(database, null, { name: 'Bar Elencato', osmId: 'node/1' });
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
  await done(leaver.token, 'DELETE /me', { password: SAMPLE_PASSWORD, forfeitPoints: true });

  const ids = {
    venueId,
    pendingVenueId,
    closedVenueId,
    photoId,
    productId: product.id as string,
    rewardId: reward.id as string,
    reviewId: review.id as string,
    transactionId: transaction.id as string,
    openCode,
  };
  return {
    people: { customer, friend, owner, applicant },
    ids,
    transfer: { body: transfer, answer: sent },
  };
}

export type Sample = Awaited<ReturnType<typeof addSampleData>>;

/** The sample as its people see it, under "person path". */
export async function readSample({ ask }: Installation, { people, ids }: Sample) {
  const venue = `/venues/${ids.venueId}`;
  const views = {
    customer: [
      ...['/me', '/wallet', '/inbox', '/me/reviews', `/redemptions/${ids.openCode}`],
      ...[`/venues?lat=${ROME.lat}&lon=${ROME.lon}`, `/photos/${ids.photoId}`, `${venue}/reviews`],
    ],
    friend: ['/me', '/wallet'],
    owner: [
      ...['/me', '/partner-offers', `/customers/${people.customer.publicCode}`],
      ...['', '/rewards', '/activity', '/broadcasts'].map((part) => venue + part),
    ],
    applicant: [`/venues/${ids.pendingVenueId}`],
  };
  const answers: Record<string, unknown> = {};
  for (const [person, paths] of Object.entries(views)) {
    for (const path of paths) {
      const { status, body } = await ask(
        people[person as keyof typeof people].token,
        `GET ${path}`,
      );
      assert.equal(status, 200, `${person} ${path}`);
      answers[`${person} ${path}`] = body;
    }
  }
  return answers;
}
