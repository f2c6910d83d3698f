import { screen } from '@testing-library/react-native';

import { makeEntry, roleField } from './entries';

function entry(day, title, category, tags = '', fields = []) {
  const updatedAt = `2024-01-0${day}T00:00:00.000Z`;
  const tagFields = tags ? [roleField('tags', tags)] : [];
  return makeEntry({ title, category, updatedAt, fields: [...fields, ...tagFields] });
}

/** A family's entries, newest first. */
export const FAMILY = [
  entry(4, 'Garage', 'pin', 'House\nTom', [roleField('usedFor', 'Side door')]),
  entry(3, 'Tom’s passport', 'idDocument', 'Tom', [roleField('expiry', '2071-03-04')]),
  entry(2, 'Everyday', 'card', 'tom', [roleField('expiry', '2072-08')]),
  entry(1, 'Bike', 'pin', '', [roleField('usedFor', 'Chain')]),
];

const TITLES = new RegExp(`^(${FAMILY.map(({ title }) => title).join('|')})$`);

/** FlashList leaves its cells where they are in the tree, and tells each its place in the list. */
function placeOf(element) {
  return element.props.index ?? placeOf(element.parent);
}

/** From the top of the list down. */
export function listedTitles() {
  const titles = screen.queryAllByText(TITLES).sort((a, b) => placeOf(a) - placeOf(b));
  return titles.map((title) => title.props.children);
}

/** What a chip says after its name. Undefined when there is no such chip. */
export function countOn(name: string) {
  return screen.queryByRole('button', { name })?.props.accessibilityValue.text;
}
