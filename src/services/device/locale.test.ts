import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { locale } from './locale';

jest.mock('expo-localization');

it("lists the user's languages in order, with their regions", () => {
  getLocales.mockReturnValue([{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }]);
  expect(locale.preferredLanguages()).toEqual(['pt-BR', 'en-US']);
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
