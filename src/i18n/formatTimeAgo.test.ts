import { formatTimeAgo } from './formatTimeAgo';

const NOW = new Date('2031-01-01T10:00:00.000Z');

it('says how long ago a time was', () => {
  expect(formatTimeAgo('2031-01-01T09:55:00.000Z', NOW)).toBe('5 minutes ago');
});

it('never speaks of the future', () => {
  expect(formatTimeAgo('2031-01-02T10:00:00.000Z', NOW)).toBe('a few seconds ago');
});
