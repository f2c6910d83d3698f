import { pressDevControl } from './preview';
import { DEMO_PASSWORD } from '../../dev/demoEntries';

/** From the step that asks for a password to the receipt. */
export async function confirmBackups({ see, tap, type }) {
  await type('masterPassword.label', DEMO_PASSWORD);
  await tap('autoBackup.turnOn');
  await see('autoBackup.doneTitle');
}

/** Ends on the first step of a restore. */
export async function losePhone({ page, tap }) {
  const restarted = page.waitForEvent('load');
  await pressDevControl(page, 'Lose the phone');
  await restarted;
  await tap('welcome.restore');
}
