import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'read-import-'));
afterAll(() => rmSync(folder, { recursive: true }));

function runOn(text) {
  const file = join(folder, 'export');
  writeFileSync(file, text);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/readImport.ts', file], {
    encoding: 'utf8',
  });
}

it("prints a file's entries as JSON", () => {
  const { stdout } = runOn('Title,PIN\nGym,0042\n');

  expect(JSON.parse(stdout)).toMatchObject({ entries: [{ title: 'Gym' }], skipped: [] });
});

it("prints the guess for a table's header and columns", () => {
  const { stdout } = runOn('My codes\nTitle,PIN\nGym,0042\n');

  expect(JSON.parse(stdout).tables).toMatchObject([
    { headerRow: 2, columns: [{ use: 'title' }, { use: 'pin' }] },
  ]);
});

it('prints a row that starts unticked as skipped', () => {
  const { stdout } = runOn('Title,PIN\nGym,0042\nTotal,1\n');

  expect(JSON.parse(stdout)).toMatchObject({ entries: [{}], skipped: [{ title: 'Total' }] });
});

it('fails with the message that a user would see', () => {
  const { status, stderr } = runOn('');

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringMatching(/^This file is empty/),
  });
});
