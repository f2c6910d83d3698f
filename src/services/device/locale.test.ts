import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { locale } from './locale';

jest.mock('expo-localization');

it("lists the user's languages in order, with their regions", () => {
  getLocales.mockReturnValue([{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }]);
  expect(locale.preferredLanguages()).toEqual(['pt-BR', 'en-US']);
});

it("gives the phone's region rather than its language's", () => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode: 'DE' }]);
  expect(locale.region()).toBe('DE');
});

it.each([null, '', 'GLOBAL'])('has no region when the phone reports %j', (regionCode) => {
  getLocales.mockReturnValue([{ languageTag: 'en', regionCode }]);
  expect(locale.region()).toBeNull();
});

it.each([
  ['rtl', true],
  ['ltr', false],
])("sets %s whatever the phone's own language", (direction, mirrored) => {
  const allow = jest.spyOn(I18nManager, 'allowRTL');
  const force = jest.spyOn(I18nManager, 'forceRTL');
  locale.setDirection(direction);
  expect(allow).toHaveBeenLastCalledWith(mirrored);
  expect(force).toHaveBeenLastCalledWith(mirrored);
});
