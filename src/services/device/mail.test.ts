import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { mail } from './mail';

jest.mock('expo-mail-composer');

const to = 'hello@maker.example';
const message = { subject: 'Feedback', body: 'Version 1.2.3' };

beforeEach(() => jest.clearAllMocks());

it('opens the composer with the draft', async () => {
  isAvailableAsync.mockResolvedValue(true);
  expect(await mail.compose({ to, ...message })).toBe(true);
  expect(composeAsync).toHaveBeenCalledWith({ recipients: [to], ...message });
});

it('reports a phone with no mail account', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await mail.compose({ to, ...message })).toBe(false);
  expect(composeAsync).not.toHaveBeenCalled();
});
