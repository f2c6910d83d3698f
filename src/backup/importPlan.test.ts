import { compareWithBackup } from './compare';
import { countChanges, planMerge, planReplace } from './importPlan';
import { markedEntry } from '../../test/backups';
import { pinEntry } from '../../test/entries';
import { nodeCrypto } from '../../test/phone/crypto';
import { VaultKey } from '../security/vaultKey';
import { conflictCopy } from '../vault/merge/conflictCopy';

const bike = pinEntry('Bike lock', '0042');
const renamedBike = { ...bike, title: 'Bicycle lock', revision: 2 };
const safe = pinEntry('Safe', '7310');
const marked = markedEntry();
const unticked = { ...marked, fields: [{ ...marked.fields[0], usedCodes: [] }] };

const key = new VaultKey(nodeCrypto, nodeCrypto.randomBytes(32));
const earlierCopy = { ...conflictCopy(key, bike), id: 'earlier' };

const merge = (vault, backup) => planMerge(compareWithBackup(vault, backup), key);
const replace = (vault, backup) => planReplace(compareWithBackup(vault, backup));

describe('merging', () => {
  it('adds what the vault lacks and removes nothing', async () => {
    expect(await merge([bike], [safe])).toMatchObject({ added: [safe], removed: [] });
  });

  it('passes over equal content, whatever its revision and ticks', async () => {
    expect(countChanges(await merge([marked], [{ ...unticked, revision: 9 }]))).toBe(0);
  });

  it('keeps the backup’s older version as a copy', async () => {
    expect(await merge([renamedBike], [bike])).toMatchObject({
      overwritten: [],
      copies: [{ title: 'Bike lock (conflict)' }],
    });
  });

  it('takes the backup’s newer version and keeps the vault’s as a copy', async () => {
    expect(await merge([bike], [renamedBike])).toMatchObject({
      overwritten: [{ id: bike.id, title: 'Bicycle lock' }],
      copies: [{ title: 'Bike lock (conflict)' }],
    });
  });

  it('keeps a code ticked when the version that ticked it loses', async () => {
    const plan = await merge([{ ...unticked, title: 'Codes', revision: 2 }], [marked]);
    expect(plan.overwritten[0].fields[0].usedCodes).toEqual(['aaaa-1111']);
  });

  it('makes no copy that the vault holds already', async () => {
    const plan = await merge([renamedBike, earlierCopy], [bike]);
    expect(countChanges(plan)).toBe(0);
  });

  it('makes no copy that the backup brings along', async () => {
    const plan = await merge([bike], [renamedBike, earlierCopy]);
    expect(plan.copies).toEqual([]);
  });
});

describe('replacing', () => {
  it('adds what the vault lacks and removes what the backup lacks', () => {
    expect(replace([bike], [safe])).toMatchObject({ added: [safe], removed: [bike] });
  });

  it('overwrites a newer version without making a copy', () => {
    expect(replace([renamedBike], [bike])).toMatchObject({ overwritten: [bike], copies: [] });
  });

  it('counts an entry that only loses a tick as overwritten', () => {
    expect(replace([marked], [unticked]).overwritten).toEqual([unticked]);
  });

  it('counts an entry that only loses its star as overwritten', () => {
    expect(replace([{ ...bike, favorite: true }], [bike]).overwritten).toEqual([bike]);
  });

  it('sees no difference between a removed star and none', () => {
    expect(countChanges(replace([{ ...bike, favorite: false }], [bike]))).toBe(0);
  });
});
