// The till says only what is true now, whatever failed or changed meanwhile.
import { amountsOf, redeem, setCounter } from './support/counter';
import { button, expect, field, PASSWORD, test } from './support/fixtures';
import { lookUp, loseNextReply, shown } from './support/wallet';

test('a code that cannot be checked is never shown as it was before', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, cornetto } = await setCounter(backstage, 30);
  const code = await redeem(alba, cornetto);
  const till = await openApp('/scan', { as: owner });
  await lookUp(till, code);
  await button(till, 'Confirm').click();
  await button(till, 'Give points too').click();
  await expect(till.getByRole('dialog', { name: 'Alba' })).toContainText('20 points here');
  await button(till, 'Give 10 points').click();
  await expect(shown(till, 'Alba now has 30 points')).toBeVisible();

  await till.route(/\/(redemptions|customers)\//, (route) => route.abort());
  for (const scanned of [alba.publicCode, code]) {
    await lookUp(till, scanned);
    await expect(shown(till, 'This code could not be checked')).toBeVisible();
    await expect(till.getByRole('dialog')).not.toContainText(/Hand over|Confirm|points here/);
    if (scanned !== code) await button(till, 'Next customer').click();
  }
  await till.unrouteAll();
  await expect(till.getByRole('dialog')).toContainText('This code was already used');
  await button(till, 'Next customer').click();
  await expect(shown(till, 'Earlier: 10 points to Alba')).toBeVisible();
  await expect(shown(till, '10 points given')).toBeHidden();
});

test('only presets carry over to the next customer, and not once undone', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({ awardPresets: [2, 4, 8] });
  const [alba, bruno] = await Promise.all([
    backstage.person({ displayName: 'Alba' }),
    backstage.person({ displayName: 'Bruno' }),
  ]);
  const till = await openApp('/scan', { as: owner });
  await lookUp(till, alba.publicCode);
  await till.getByRole('radio', { name: 'Another amount' }).click();
  await field(till, 'Amount, 1 to 100').fill('77');
  await till.getByRole('radio', { name: 'Another reason' }).click();
  await field(till, 'Your reason').fill('Sorry for the spill, Alba');
  await button(till, 'Give 77 points').click();

  await lookUp(till, bruno.publicCode);
  await expect(till.getByRole('radio', { name: '2 points' })).toBeChecked();
  await till.getByRole('radio', { name: '8 points' }).click();
  await button(till, 'Give 8 points').click();
  await expect(shown(till, 'Bruno now has 8 points')).toBeVisible();
  expect((await bruno.get('/wallet')).transactions).toMatchObject([{ amount: 8, note: null }]);

  await button(till, 'Undo').click();
  await expect(shown(till, 'Undone: 8 points to Bruno')).toBeVisible();
  await lookUp(till, bruno.publicCode);
  await expect(button(till, 'Give 2 points')).toBeVisible();
});

test('an award reads "Undone" however it was undone @postgres', async ({ openApp, backstage }) => {
  const { owner, alba, bruno } = await setCounter(backstage);
  const till = await openApp('/scan', { as: owner });
  async function give(code: string) {
    await lookUp(till, code);
    await button(till, 'Give 10 points').click();
  }

  await give(alba.publicCode);
  await button(till, 'Activity').click();
  await button(till, 'Undo: 10 points to Alba').click();
  await button(till, 'Take the points back').click();
  await expect(shown(till, /^Given, then undone/)).toBeVisible();
  await button(till, 'Back').click();
  await expect(shown(till, 'Undone: 10 points to Alba')).toBeVisible();

  await give(bruno.publicCode);
  await loseNextReply(till, '/undo');
  await button(till, 'Undo').click();
  await expect(shown(till, 'Undone: 10 points to Bruno')).toBeVisible();

  await loseNextReply(till, '/awards');
  await give(alba.publicCode);
  await expect(shown(till, 'Not confirmed yet')).toBeVisible();
  await button(till, 'Close').click();
  await owner.post(`/awards/${(await alba.get('/wallet')).transactions[0].id}/undo`);
  await button(till, 'Try again').click();
  await expect(
    shown(till, '10 points to Alba: it went through, and was undone since'),
  ).toBeVisible();
  expect(await amountsOf(alba)).toEqual([10, -10, 10, -10]);
});

test('Activity tells what became of each code, and of a customer who left', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno, cornetto } = await setCounter(backstage, 30);
  const [used, cancelled] = [await redeem(alba, cornetto), await redeem(alba, cornetto)];
  await redeem(alba, cornetto);
  await owner.post(`/redemptions/${used}/confirm`);
  await alba.post(`/redemptions/${cancelled}/cancel`);
  const till = await openApp('/scan', { as: owner });
  await lookUp(till, bruno.publicCode);
  await button(till, 'Give 10 points').click();
  await expect(shown(till, 'Bruno now has 10 points')).toBeVisible();
  await bruno.delete('/me', { password: PASSWORD, forfeitPoints: true });
  await button(till, 'Undo').click();
  await expect(shown(till, /deleted their account/)).toBeVisible();

  await button(till, 'Activity').click();
  for (const status of ['Waiting', 'Handed over', 'Not used, refunded']) {
    await expect(shown(till, new RegExp(`^Cornetto\\s${status} ·`))).toBeVisible();
  }
});

test('a name reorders nothing in the till’s sentence', async ({ openApp, backstage }) => {
  const { owner, alba, bruno } = await setCounter(backstage);
  const till = await openApp('/scan', { as: owner });
  // The first is as 1.0.0 stored it.
  for (const [person, name] of [
    [alba, 'Anna\u202e'],
    [bruno, 'דנה לוי'],
  ] as const) {
    await backstage.operator(`UPDATE users SET display_name = '${name}' WHERE id = '${person.id}'`);
    await lookUp(till, person.publicCode);
    await till.getByRole('radio', { name: '20 points' }).click();
    await button(till, 'Give 20 points').click();
    await expect(till.getByRole('dialog')).toBeHidden();
    const lefts = await shown(till, /now has 20 points/).evaluate(({ firstChild: text }) => {
      const words = text!.textContent!;
      return [
        words.search(/\p{L}/u),
        ...['now', '2', '0', 'points'].map((part) => words.indexOf(part)),
      ].map((at) => {
        const range = new Range();
        range.setStart(text!, at);
        range.setEnd(text!, at + 1);
        return range.getBoundingClientRect().left;
      });
    });
    expect(lefts).toEqual([...lefts].sort((one, other) => one - other));
  }
});
