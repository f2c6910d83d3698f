import { screen } from '@testing-library/react-native';

import { ProseText } from './ProseText';
import { renderWithKit } from '../../../../test/renderWithKit';

function renderProse(text, { direction, isNote }) {
  renderWithKit(<ProseText isNote={isNote}>{text}</ProseText>, { direction });
  return screen.getByText(text);
}

it('sets an Arabic note flush right in a left-to-right layout', () => {
  const note = renderProse('المفتاح في الحديقة', { direction: 'ltr', isNote: true });

  expect(note).toHaveStyle({ textAlign: 'right' });
});

it('sets an English note flush left on a mirrored phone, which swaps left and right', () => {
  const note = renderProse('The key is in the shed', { direction: 'rtl', isNote: true });

  expect(note).toHaveStyle({ textAlign: 'right' });
});

it('keeps an Arabic name under its label in a left-to-right layout', () => {
  const name = renderProse('سارة', { direction: 'ltr', isNote: false });

  expect(name).toHaveStyle({ textAlign: 'left' });
});
