import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useSnackbar } from './Snackbar';
import { renderWithKit } from '../../../../test/renderWithKit';
import { Button } from '../inputs/Button';

function CopyButton() {
  const show = useSnackbar();
  return <Button label="Copy" onPress={() => show('Copied')} />;
}

const copy = () => fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  renderWithKit(<CopyButton />);
});

it('goes away after three seconds', () => {
  copy();

  wait(3);

  expect(screen.queryByText('Copied')).toBeNull();
});

it('stays for three more seconds when it is shown again', () => {
  copy();
  wait(2);

  copy();
  wait(2);

  expect(screen.getByText('Copied')).toBeVisible();
});

it('is announced every time, even with the same words', () => {
  copy();
  copy();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Copied'], ['Copied']]);
});
