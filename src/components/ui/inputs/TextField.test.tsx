import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { TextField } from './TextField';
import { renderWithKit } from '../../../../test/renderWithKit';
import { Portal } from '../overlays/Portal';

const input = () => screen.getByLabelText('Code');

function FieldInPortal({ onCommit }) {
  const [value, setValue] = useState('old');
  return (
    <Portal>
      <Profiler id="field" onRender={onCommit}>
        <TextField label="Code" value={value} onChangeText={setValue} />
      </Profiler>
    </Portal>
  );
}

it('lets neither the keyboard nor autofill learn or change what is typed', () => {
  renderWithKit(<TextField label="Code" value="" />);

  expect(input().props).toMatchObject({
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    importantForAutofill: 'no',
    smartInsertDelete: false,
    spellCheck: false,
    textContentType: 'none',
  });
});

it('types a revealed secret on the keyboard that changes no character', () => {
  renderWithKit(<TextField label="Code" value="" mono />);

  expect(input()).toHaveProp(
    'keyboardType',
    Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
  );
});

it('keeps the ordinary keyboard for a masked secret, which Android would otherwise unmask', () => {
  renderWithKit(<TextField label="Code" value="" mono secureTextEntry />);

  expect(input()).toHaveProp('keyboardType', 'default');
});

it('shows and announces an error', () => {
  renderWithKit(<TextField label="Code" value="" error="Enter a code" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a code');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a code');
});

it('goes back to its value when the owner refuses a change', () => {
  renderWithKit(<TextField label="Code" value="12" onChangeText={() => {}} />);

  fireEvent.changeText(input(), '12x');

  expect(input()).toHaveDisplayValue('12');
});

it('never puts the old text back in a portal, which would move the caret', () => {
  const onCommit = jest.fn();
  renderWithKit(<FieldInPortal onCommit={onCommit} />);
  const shown = [];
  onCommit.mockImplementation(() => shown.push(input().props.value));

  fireEvent.changeText(input(), 'new');

  // One commit for the keystroke, and one when the portal delivers the value.
  expect(shown.slice(0, 2)).toEqual(['new', 'new']);
});
