import { delaySeconds } from './lockout';

it.each([
  [4, 0],
  [5, 30],
  [6, 60],
  [9, 480],
  [10, 900],
  [5000, 900],
])('after %i wrong passwords the delay is %i s', (failedAttempts, seconds) => {
  expect(delaySeconds(failedAttempts)).toBe(seconds);
});
