import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printer } from './printer';
import { codedError, noAnswer } from '../../../test/phone/answers';

jest.mock('expo-print');

beforeEach(() => jest.useFakeTimers());

/** How printing stands ten minutes later. */
async function outcome() {
  const printing = printer.print('<h1>Sheet</h1>').then(
    () => 'ended',
    () => 'failed',
  );
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  return Promise.race([printing, 'waiting']);
}

it('does not take a cancelled dialog for a failure', async () => {
  printAsync.mockRejectedValue(codedError('ERR_PRINT_INCOMPLETE'));
  expect(await outcome()).toBe('ended');
});

it('fails when the printer refuses the job', async () => {
  printAsync.mockRejectedValue(codedError('ERR_PRINTING_JOB_FAILED'));
  expect(await outcome()).toBe('failed');
});

it('gives up without an answer only on Android, since iOS answers as its dialog closes', async () => {
  printAsync.mockImplementation(noAnswer);
  expect(await outcome()).toBe(Platform.select({ ios: 'waiting', android: 'failed' }));
});
