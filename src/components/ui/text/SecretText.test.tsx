import { screen } from '@testing-library/react-native';

import { SecretText } from './SecretText';
import { renderWithKit } from '../../../../test/renderWithKit';

function renderSecret(secret, direction) {
  renderWithKit(<SecretText testID="secret">{secret}</SecretText>, { direction });
  return screen.getByTestId('secret');
}

it('adds nothing to a secret in a left-to-right layout', () => {
  expect(renderSecret('1234 5678\npass*', 'ltr').children).toEqual(['1234 5678\npass*']);
});

it('starts every line left to right in a right-to-left layout', () => {
  expect(renderSecret('1234 5678\npass*', 'rtl').children).toEqual([
    '\u200E1234 5678\n\u200Epass*',
  ]);
});

it('cannot be selected, so that every copy goes through the clearing clipboard', () => {
  expect(renderSecret('1234', 'ltr')).toHaveProp('selectable', false);
});
