import { printAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print');

const failWith = (code) =>
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));

it('opens the print dialog with the page', async () => {
  await printer.print('<h1>Sheet</h1>');
  expect(printAsync).toHaveBeenLastCalledWith({ html: '<h1>Sheet</h1>' });
});

it('does not take a cancelled dialog for an error', async () => {
  failWith('ERR_PRINT_INCOMPLETE');
  await expect(printer.print('<h1>Sheet</h1>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  failWith('ERR_PRINTING_JOB_FAILED');
  await expect(printer.print('<h1>Sheet</h1>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
