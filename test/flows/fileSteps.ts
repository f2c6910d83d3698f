import { screen } from '@testing-library/react-native';

import { launchAndUnlock } from '../app';
import { makeEntry, roleField } from '../entries';
import { attach, makeContent } from '../files';
import { pictureContent } from '../phone/pictures';
import { openVault } from '../stores';

export const passport = makeEntry({
  title: 'Tom’s passport',
  category: 'idDocument',
  fields: [roleField('surname', 'Reed')],
});
export const front = pictureContent('Front', { shows: 'the front' });
export const visa = makeContent('visa.pdf', 300_000, 'application/pdf');

/** The app on its list, with these files in the passport. `prepare` gets the stores and the fields. */
export async function openAppWithFiles(contents, prepare = async (app, fields) => {}) {
  jest.useRealTimers();
  const app = await openVault({ entries: [passport] });
  const fields = [];
  for (const content of contents) fields.push(await attach(app, passport, content));
  await prepare(app, fields);
  await launchAndUnlock(app.phone);
  await screen.findByRole('tab', { name: 'Vault' });
  return app.phone;
}

export const findTile = (label) => screen.findByRole('button', { name: `Open ${label}` });

export function tileLabels() {
  const tiles = screen.queryAllByLabelText(/^Open /);
  return tiles.map(({ props }) => props.accessibilityLabel.replace('Open ', ''));
}
