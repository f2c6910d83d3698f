import type { Running } from './stores';
import { eraseAndRestore, saveToStartAgain } from '../src/actions/startAgain';

export const NEW_PASSWORD = 'thistle compass orchard';

export async function startAgain(app: Running) {
  await eraseAndRestore(app, await saveToStartAgain(app, NEW_PASSWORD));
}
