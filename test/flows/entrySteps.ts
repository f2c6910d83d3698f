import { tap } from '../user';

export async function chooseInMenu(name) {
  await tap('More options');
  await tap(name);
}

export async function openLargeType(label) {
  await tap(label);
  await tap('Show in large type');
}
