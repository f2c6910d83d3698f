import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from './datePicker';

// The library's JavaScript runs as it is. Only its native half is left out.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: (_module, view) => view,
  requireNativeModule: () => ({ getMaterialColors: () => ({}) }),
}));

/** SwiftUI works in local times, and keeps the time of day. */
const ios = {
  view: () => screen.UNSAFE_getByType('DatePickerView').props,
  shownDay: () => new Date(ios.view().selection).toLocaleDateString('sv'),
  pick: (day) => ios.view().onDateChange({ nativeEvent: { date: Date.parse(`${day}T12:00`) } }),
};

/** Material's inline calendar works in midnights of UTC. */
const android = {
  view: () => screen.UNSAFE_getByType('DateTimePickerView').props,
  shownDay: () => new Date(android.view().initialDate).toISOString().slice(0, 10),
  pick: (day) => android.view().onDateSelected({ nativeEvent: { date: Date.parse(day) } }),
};

const native = Platform.OS === 'ios' ? ios : android;
const DAYS = ['1929-01-01', '2018-11-04', '2029-12-31'];

function show(day) {
  const onChange = jest.fn();
  render(<datePicker.Calendar day={day} onChange={onChange} accentColor="blue" language="en" />);
  return onChange;
}

it.each(DAYS)('opens on %s', (day) => {
  show(day);
  expect(native.shownDay()).toBe(day);
});

it.each(DAYS)('reports %s when that is picked', (day) => {
  const onChange = show('2027-06-15');
  native.pick(day);
  expect(onChange).toHaveBeenCalledWith(day);
});
