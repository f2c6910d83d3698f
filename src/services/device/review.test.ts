import { isAvailableAsync, requestReview } from 'expo-store-review';
import { Linking } from 'react-native';

import { review } from './review';

jest.mock('expo-store-review');

beforeEach(() => jest.clearAllMocks());

it("prefers the store page to the system's prompt", async () => {
  isAvailableAsync.mockResolvedValue(true);
  expect(await review.request('https://store.example/app')).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('https://store.example/app');
  expect(requestReview).not.toHaveBeenCalled();
});

it("shows the system's prompt when there is no store page", async () => {
  isAvailableAsync.mockResolvedValue(true);
  expect(await review.request(null)).toBe(true);
  expect(requestReview).toHaveBeenCalled();
});

it('reports a phone that has neither', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await review.request(null)).toBe(false);
});
