import { screen, userEvent } from '@testing-library/react-native';

import { PasswordField } from './PasswordField';
import { renderWithKit } from '../../../../test/renderWithKit';

const PASSWORD = "it's--a secret";

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  renderWithKit(<PasswordField label="Password" value={PASSWORD} />);
});

it('starts with the password hidden', () => {
  expect(screen.queryByText(PASSWORD, { includeHiddenElements: true })).toBeNull();
});

it('reveals the password as text while the input stays secure', async () => {
  await press('Show Password');

  expect(screen.getByText(PASSWORD)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('hides the password again', async () => {
  await press('Show Password');

  await press('Hide Password');

  expect(screen.queryByText(PASSWORD, { includeHiddenElements: true })).toBeNull();
});
