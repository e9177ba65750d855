// The people of the points flows, for the component tests and the browser flows alike.
import type { Wallet } from '@breakfast/contract';
import type { Backstage, Merchant, Person } from './backstage';

export function award(owner: Merchant, customer: Person, points: number) {
  return owner.post('/awards', { customerCode: customer.publicCode, points });
}

export function addReward(owner: Merchant, title: string, cost: number) {
  return owner.post(`/venues/${owner.venueId}/rewards`, { title, cost });
}

/** Bar Esempio, which offers a cornetto for 10 points, its customer Alba and her friend Bruno. */
export async function setCounter(backstage: Backstage, albasPoints = 0) {
  const [owner, alba, bruno] = await Promise.all([
    backstage.merchant(),
    backstage.person({ displayName: 'Alba' }),
    backstage.person({ displayName: 'Bruno' }),
  ]);
  const cornetto = await addReward(owner, 'Cornetto', 10);
  if (albasPoints > 0) await award(owner, alba, albasPoints);
  return { owner, alba, bruno, cornetto };
}

/** The amounts in a person's history on the server, oldest first. */
export async function amountsOf(person: Person) {
  const wallet: Wallet = await person.get('/wallet');
  return wallet.transactions.map(({ amount }) => amount).reverse();
}

export function makeGift(from: Person, venueId: string, amount: number, note?: string) {
  return from.post('/point-links', { kind: 'gift', venueId, amount, note });
}

export async function redeem(customer: Person, reward: { id: string }): Promise<string> {
  return (await customer.post('/redemptions', { rewardId: reward.id })).redemption.code;
}
