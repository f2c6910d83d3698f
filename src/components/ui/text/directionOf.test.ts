import { directionOf } from './directionOf';

it.each([
  ['The key is with سارة', 'ltr'],
  ['Το κλειδί', 'ltr'],
  ['المفتاح عند Sara', 'rtl'],
  ['המפתח', 'rtl'],
  ['1. «المفتاح»', 'rtl'],
  ['١. The key', 'ltr'],
])('goes by the first letter of %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});

it('gives no direction to a text without letters', () => {
  expect(directionOf('12-34')).toBeNull();
});
