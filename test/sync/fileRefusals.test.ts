import {
  afterAttachingOver,
  detach,
  except,
  fileStatusOf,
  headlineOn,
  pairWithPhoto,
  passport,
  refusing,
  syncFully,
} from './files';
import { RESERVED_BYTES } from '../../src/sync/fileTransfers';
import { edit, NETWORKS, sortedTitles, syncInTurn } from '../devices';
import { attach } from '../files';

describe.each([
  ['a full space', 'noRoom', except(/PUT \/files/, refusing(507))],
  ['a server of the first release', 'unsupported', except(/\/files/, refusing(404))],
  ['a spent budget', 'failed', except(/PUT \/files/, refusing(429, { 'retry-after': '3600' }))],
  ['a captive portal', 'failed', except(/PUT \/files/, refusing(200))],
])('when a file meets %s', (_, problem, carry) => {
  it('says so', async () => {
    const { phone, file } = await afterAttachingOver(carry);

    expect(fileStatusOf(phone)).toMatchObject({ problems: [problem], unsentIds: [file.id] });
  });

  it('still syncs entries', async () => {
    const { phone, tablet } = await afterAttachingOver(carry);

    await edit(phone, passport.id, { title: 'Edited' });
    await syncInTurn(tablet);

    expect(sortedTitles(tablet)).toEqual(['Edited']);
  });
});

describe('a file that found no room', () => {
  async function withRoomForOne() {
    const { server, phone, field } = await pairWithPhoto();
    const put = jest.fn((_, deliver) =>
      server.files().has(field.file.id) ? refusing(507)() : deliver(),
    );
    phone.line.carry = except(/PUT \/files/, put);
    await attach(phone, passport);
    await phone.sync.whenIdle();
    return { phone, field, put };
  }

  it('is not sent again at every sync', async () => {
    const { phone, put } = await withRoomForOne();

    await syncFully(phone, phone);

    expect(put).toHaveBeenCalledTimes(1);
  });

  it('goes up once another is removed', async () => {
    const { phone, field } = await withRoomForOne();

    await detach(phone, passport, field);
    await phone.sync.whenIdle();

    expect(headlineOn(phone)).toBe('upToDate');
  });
});

it('stops downloading while the disk still has room for entries', async () => {
  const { tablet, file } = await pairWithPhoto();
  tablet.phone.files.roomOnDisk = RESERVED_BYTES - 1;

  await syncFully(tablet);

  expect(fileStatusOf(tablet)).toMatchObject({ problems: ['diskFull'], missingIds: [file.id] });
});

describe('a disk with no room for a file', () => {
  async function fullTablet() {
    const pair = await pairWithPhoto();
    const { faults } = pair.tablet.phone;
    pair.tablet.line.carry = except(/GET \/files\//, (_, deliver) =>
      deliver().finally(faults.fillDisk),
    );
    await syncFully(pair.tablet);
    faults.freeDisk();
    return pair;
  }

  it('is named as the cause', async () => {
    const { tablet, file } = await fullTablet();

    expect(fileStatusOf(tablet)).toMatchObject({ problems: ['diskFull'], missingIds: [file.id] });
  });

  it('does not fail the sync of entries', async () => {
    const { phone, tablet } = await fullTablet();
    await edit(phone, passport.id, { title: 'Edited' });

    await syncFully(tablet);

    expect(sortedTitles(tablet)).toEqual(['Edited']);
    expect(tablet.sync.getState().lastResult).toBe('succeeded');
  });

  it('gets the file once there is room', async () => {
    const { tablet } = await fullTablet();
    tablet.line.carry = NETWORKS.online;

    await syncFully(tablet);

    expect(headlineOn(tablet)).toBe('upToDate');
  });
});
