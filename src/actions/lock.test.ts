import { lockVault } from './lock';
import { pinEntry } from '../../test/entries';
import { untilQuiet } from '../../test/faults/drivers';
import { openVault, reopen } from '../../test/stores';

it('keeps what was typed just before the user locked', async () => {
  const safe = pinEntry('Safe', '4821');
  const app = await openVault({ entries: [safe] });
  app.editor.startEditing(safe);
  app.editor.setTitle('Office safe');

  lockVault(app);
  await untilQuiet(app);

  const [draft] = await (await reopen(app)).editor.unsavedDrafts();
  expect(draft.title).toBe('Office safe');
});
