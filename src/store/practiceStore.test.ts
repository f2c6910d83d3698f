import { DAY } from '../../test/history';
import { openVault, PASSWORD, restart } from '../../test/stores';
import { checkPassword } from '../actions/checkPassword';
import { unlockWithBiometrics, unlockWithPassword } from '../actions/unlock';

async function unlockAfter(days, previous) {
  const app = await restart(previous);
  app.phone.clock.advance(days * DAY);
  await unlockWithBiometrics(app);
  return app;
}

async function dueForPractice() {
  return unlockAfter(31, await openVault({ withBiometrics: true }));
}

function isAsking({ practice }) {
  return practice.getState().isAsking;
}

it.each([
  [29.9, false],
  [30.1, true],
  [-400, true],
])('%d days after the password was typed, asking is %s', async (days, expected) => {
  const app = await unlockAfter(days, await openVault({ withBiometrics: true }));

  expect(isAsking(app)).toBe(expected);
});

it('does not ask someone who unlocked with the password', async () => {
  const app = await restart(await dueForPractice());

  await unlockWithPassword(app, PASSWORD);

  expect(isAsking(app)).toBe(false);
});

it('does not ask in a new vault', async () => {
  expect(isAsking(await openVault({ withBiometrics: true }))).toBe(false);
});

it('stops asking once the right password is typed', async () => {
  const app = await dueForPractice();

  await checkPassword(app, PASSWORD);

  expect(isAsking(app)).toBe(false);
});

it('waits another 30 days after the right password', async () => {
  const app = await dueForPractice();

  await checkPassword(app, PASSWORD);

  expect(isAsking(await unlockAfter(29, app))).toBe(false);
});

it('still opens with biometrics after five wrong tries', async () => {
  const app = await dueForPractice();

  for (let tries = 0; tries < 5; tries++) await checkPassword(app, 'not the password');

  expect((await unlockAfter(0, app)).session.getState().phase).toBe('unlocked');
});

it.each([
  [2.9, false],
  [3.1, true],
])('%d days after "Later", asking is %s', async (days, expected) => {
  const app = await dueForPractice();

  await app.practice.postpone();

  expect(isAsking(await unlockAfter(days, app))).toBe(expected);
});
